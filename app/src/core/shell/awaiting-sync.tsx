import { ErrorState, LoadingState } from '../../ui';
import { useServices, useSyncStatus } from '../services';

/** In place of what sync has yet to bring. */
export function AwaitingSync({ message }: { message?: string }) {
  const { workspace } = useServices();
  const { fault } = useSyncStatus();
  return fault ? (
    <ErrorState error={fault} onRetry={() => workspace().syncNow()} />
  ) : (
    <LoadingState message={message} />
  );
}
