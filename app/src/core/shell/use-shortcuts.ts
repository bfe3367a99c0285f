import { useEffect } from 'react';
import type { KeyActions } from '../../ports/shortcuts';
import { useScreenActive } from '../../ui';
import { usePorts } from './app-context';

/** Binds a desk's keys while this screen is on top. */
export function useShortcuts(actions: KeyActions): void {
  const { shortcuts } = usePorts();
  const active = useScreenActive();
  useEffect(() => (active ? shortcuts?.bind(actions) : undefined), [shortcuts, active, actions]);
}
