import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { AppContainer } from '@/services/createAppContainer';

const ServicesContext = createContext<AppContainer | null>(null);

interface ServicesProviderProps {
  container: AppContainer;
  children: ReactNode;
}

export function ServicesProvider({ container, children }: ServicesProviderProps): ReactElement {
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
