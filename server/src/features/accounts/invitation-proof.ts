import { DAY_MS } from '@set-defteri/domain/calendar';
import type { Services } from '../../core/feature';
import { createSeal } from '../../core/keys';

/** After this an invitation still stands, and a mailed code proves the address instead. */
const PROOF_MS = 14 * DAY_MS;

/** Whoever holds an invitation's link has read the mail sent to its address. */
export function createInvitationProof({ settings, now }: Pick<Services, 'settings' | 'now'>) {
  const addresses = createSeal<string>(settings.secret, 'invitation');
  return {
    async linkFor(email: string): Promise<string> {
      const invitation = await addresses.seal(email, now() + PROOF_MS);
      return `${settings.publicUrl}/app/sign-up?${new URLSearchParams({ email, invitation }).toString()}`;
    },

    proves: async (token: string | undefined, email: string): Promise<boolean> =>
      token !== undefined && (await addresses.open(token, now())) === email,
  };
}
