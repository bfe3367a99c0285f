import type { Workspace } from '../../core/sync';

const listeners = new Set<() => void>();

/** Whether this person wants notifications on this device. They do until they say otherwise. */
export function notificationChoice(workspace: Workspace) {
  const shelf = workspace.shelf<boolean>('notifications-wanted');
  return {
    isOn: async (): Promise<boolean> => (await shelf.readAll())[0] ?? true,

    async set(on: boolean): Promise<void> {
      await shelf.put('here', on);
      for (const listener of listeners) listener();
    },

    /** Calls back each time the switch is used, which may also have won the system's permission. */
    watch(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
