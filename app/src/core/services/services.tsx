import type { Endpoint } from '@set-defteri/domain/api';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import { v7 as newId } from 'uuid';
import type { Runtime } from '../../ports/runtime';
import { createEngine, type Engine, type EnginePorts } from '../sync';

const systemRuntime: Runtime = {
  now: () => Date.now(),
  newId: () => newId(),
  random: Math.random,
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  fetch: (url, init) => fetch(url, init),
};

export interface Services extends Engine {
  queries: QueryClient;
  /** Reads the endpoint again, after a change to what it answers. */
  refresh: (endpoint: Endpoint) => Promise<void>;
}

export function createServices(ports: EnginePorts, runtime = systemRuntime): Services {
  const engine = createEngine(ports, runtime);
  // A request is always tried, so that a screen can say "offline" and not wait in silence.
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });

  ports.device.watchForeground((isInFront) => focusManager.setFocused(isInFront));
  engine.state.subscribe((now, before) => {
    if (before.user && now.user?.id !== before.user.id) queries.getQueryCache().clear();
    else if (before.fault && !now.fault) void queries.invalidateQueries();
  });

  async function refresh({ path }: Endpoint) {
    // Invalidating leaves a first read to run on, and its answer may be from before the change.
    await queries.cancelQueries({ queryKey: [path] });
    await queries.invalidateQueries({ queryKey: [path] });
  }

  return { ...engine, queries, refresh };
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queries}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('A screen must be inside ServicesProvider');
  return services;
}
