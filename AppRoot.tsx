import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { ServicesProvider } from '@/contexts/ServicesContext';
import { createAppContainer } from '@/services/createAppContainer';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

/**
 * Returns the root component. The container outlives it: Android remounts the root when it recreates the
 * activity, and a second container would run a second controller for the same game.
 */
export function createAppRoot(services: Services): ComponentType {
  const container = createAppContainer(services);
  return function AppRoot(): ReactElement {
    return (
      <ServicesProvider container={container}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  };
}
