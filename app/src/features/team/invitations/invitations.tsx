import { proveEmail } from '@set-defteri/domain/accounts';
import { useQuery } from '@tanstack/react-query';
import { useStrings } from '../../../core/i18n';
import { failureCode, useAccount, useServices, useSyncStatus } from '../../../core/services';
import type { Slots } from '../../../core/shell';
import { Banner, Stack } from '../../../ui';
import { InvitationCard } from './invitation-card';
import { strings } from './strings';

/** Proves the address with the mailed link's token and fetches its invitation. As a query, it outlasts a lost signal. */
function useMailedLink(invitationToken = '') {
  const { api, session, workspace } = useServices();
  return useQuery({
    queryKey: ['mailed-link', invitationToken],
    enabled: invitationToken !== '',
    async queryFn() {
      try {
        await session.updateUser(await api.call(proveEmail, { body: { invitationToken } }));
      } catch (error) {
        // An old link proves nothing, and the code is asked for instead.
        if (failureCode(error) !== 'link_expired') throw error;
      }
      await workspace().syncNow();
      return null;
    },
    staleTime: Infinity,
  });
}

export function Invitations({ invitation: token }: Slots['projectsTop']) {
  const t = useStrings(strings);
  const account = useAccount();
  const { fault } = useSyncStatus();
  const link = useMailedLink(token);
  if (!account) return null;

  if (account.invitations.length === 0) {
    const message = t('noneMessage', { email: account.user.email });
    return link.isSuccess && !fault && <Banner tone="warning" title={t('noneTitle')} message={message} />;
  }
  return (
    <Stack gap={12}>
      {account.invitations.map((invitation) => (
        <InvitationCard key={invitation.membershipId} invitation={invitation} disabled={link.isLoading} />
      ))}
    </Stack>
  );
}
