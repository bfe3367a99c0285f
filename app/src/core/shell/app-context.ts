import { createContext, use } from 'react';
import type { App } from './feature';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('A screen was drawn outside its root');
  return app;
}

export const usePorts = () => useApp().ports;
export const useNavigation = () => useApp().navigation;
