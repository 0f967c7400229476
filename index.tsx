import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createAppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';

// The root layout hides the splash screen when the fonts are loaded.
void preventAutoHideAsync();

const services = createDeviceServices();
services.orientation.setRotationAllowed(false);

registerRootComponent(createAppRoot(services));
