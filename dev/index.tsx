import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createAppRoot } from '@/AppRoot';

import { createDevServices } from './createDevServices';
import { readLaunchOptions } from './launchOptions';

// The root layout hides the splash screen when the fonts are loaded.
void preventAutoHideAsync();

const launchOptions = readLaunchOptions();
globalThis.stoptimeFailures = launchOptions.failures;

const services = createDevServices(launchOptions);
services.orientation.setRotationAllowed(false);

registerRootComponent(createAppRoot(services));
