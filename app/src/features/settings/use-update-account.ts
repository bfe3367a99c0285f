import { updateAccount, type User } from '@set-defteri/domain/accounts';
import { useEndpointMutation, useServices } from '../../core/services';

export function useUpdateAccount() {
  const { session } = useServices();
  const { mutateAsync } = useEndpointMutation(updateAccount);
  return async (body: Partial<Pick<User, 'name' | 'language'>>) => session.updateUser(await mutateAsync({ body }));
}
