import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../core/services';
import { usePorts } from '../../core/shell';
import { notificationChoice } from './notification-choice';

/** The person's wish and the system's permission, and the one way to change both. */
export function useNotificationChoice() {
  const { workspace } = useServices();
  const { notifications } = usePorts();
  // As a query, it is read again when the person comes back from the system's settings.
  const { data, refetch } = useQuery({
    queryKey: ['notification-choice'],
    queryFn: async () => ({
      permission: await notifications.permission(),
      wanted: await notificationChoice(workspace()).isOn(),
    }),
  });

  async function choose(on: boolean) {
    // Closing a browser's question without an answer is a no.
    await notificationChoice(workspace()).set(on && (await notifications.requestPermission()) !== 'unasked');
    await refetch();
  }

  return { data, choose };
}
