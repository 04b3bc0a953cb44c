import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';

import type { Services } from '@/services/create-services';
import type { Adapters } from '@/types/adapters';

const ServicesContext = createContext<Services | null>(null);
const AdaptersContext = createContext<Adapters | null>(null);

interface ServicesProviderProps {
  services: Services;
  adapters: Adapters;
  children: ReactNode;
}

/** Runs `services` for as long as it is mounted. */
export function ServicesProvider({
  services,
  adapters,
  children,
}: ServicesProviderProps): ReactElement {
  useEffect(() => services.startServices(), [services]);

  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires a ServicesProvider ancestor');
  return adapters;
}
