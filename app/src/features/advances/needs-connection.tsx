import { useOffline } from '../../core/services';
import { OfflineBanner } from '../../ui';

/** Says what cannot be done while the device is offline. It draws nothing otherwise. */
export function NeedsConnection({ message }: { message?: string }) {
  return useOffline() && <OfflineBanner message={message} />;
}
