import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import { createAppContainer, type AppContainer } from '@/services/createAppContainer';
import type { Services } from '@/services/types';

const ServicesContext = createContext<AppContainer | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [container] = useState(() => createAppContainer(services));
  return (
    <ServicesContext value={container}>
      <QueryClientProvider client={container.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppContainer {
  const container = use(ServicesContext);
  if (!container) throw new Error('useServices requires a ServicesProvider ancestor');
  return container;
}
