import type { Feature, Services } from '../../core/feature';
import type { Authenticate } from '../../core/http';
import { emailProofRoutes } from './email-proof';
import { accountJobs } from './jobs';
import { ownAccountRoutes, type AccountBooks } from './own-account';
import { passwordResetRoutes, type ReclaimAccount } from './password-reset';
import { createSessions } from './sessions';
import { signInRoutes } from './sign-in';

export { createInvitationProof } from './invitation-proof';

export function accounts(
  services: Services,
  { reclaimAccount, ...books }: AccountBooks & { reclaimAccount: ReclaimAccount },
): Feature & { authenticate: Authenticate } {
  const sessions = createSessions(services);
  return {
    authenticate: sessions.authenticate,
    routes: [
      ...signInRoutes(services, sessions),
      ...passwordResetRoutes(services, sessions, reclaimAccount),
      ...emailProofRoutes(services),
      ...ownAccountRoutes(services, books),
    ],
    jobs: accountJobs(services),
  };
}
