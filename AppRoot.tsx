import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
