import type { Language } from '@set-defteri/domain/text';
import type { Bookkeeper } from '../../core/commands';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import type { Letter } from '../../core/mail';
import { createInvitationProof } from '../accounts';

/** A season's crew in one sitting, with room to resend. */
export const INVITATIONS_PER_DAY = 500;

interface Invitation {
  inviter: string;
  project: string;
  url: string;
}

// Anyone can name a project and type an address, so the mail shows whose account it came from.
const WORDING: Record<Language, (invitation: Invitation) => Omit<Letter, 'to' | 'language'>> = {
  tr: ({ inviter, project, url }) => ({
    subject: `“${project}” ekibine davet edildiniz`,
    paragraphs: [
      `${inviter} sizi Set Defteri’nde “${project}” ekibine davet etti. Katılınca fişlerinizi tarayabilir, avans isteyebilir ve elinizdeki avansı görebilirsiniz.`,
      'Bu adresle hesap açın ya da giriş yapın. Davet, Projeler ekranında sizi bekliyor.',
    ],
    button: { label: 'Daveti aç', url },
    footnote: 'Bu daveti beklemiyorsanız bir şey yapmanız gerekmez. Siz kabul etmedikçe ekibe katılmış olmazsınız.',
  }),
  en: ({ inviter, project, url }) => ({
    subject: `You are invited to the crew of “${project}”`,
    paragraphs: [
      `${inviter} invited you to the crew of “${project}” on Set Defteri. Once you join, you can scan receipts, request advances and see the advance you hold.`,
      'Sign up or sign in with this address. The invitation is waiting on the Projects screen.',
    ],
    button: { label: 'Open the invitation', url },
    footnote: 'If you were not expecting this, there is nothing to do. You join the crew only if you accept.',
  }),
};

const languageOf = async (tx: Database, email: string) =>
  (await tx.selectFrom('users').select('language').where('email', '=', email).executeTakeFirst())?.language;

/** In the addressee's language where they have an account, and otherwise in the inviter's. */
export function mailInvitations(services: Services, books: Bookkeeper): void {
  const proof = createInvitationProof(services);
  const limit = services.rateLimit('invitations', { times: INVITATIONS_PER_DAY, perMinutes: 24 * 60 });
  for (const type of ['invitation.send', 'invitation.resend'] as const) {
    books.guard(type, async (actor) => ((await limit.allows(actor.id)) ? undefined : 'rate_limited'));
  }

  books.afterChange(async ({ tx, books: { project }, changes, notices, actor }) => {
    const invitedIds = new Set(notices.filter(({ event }) => event === 'invited').map(({ subjectId }) => subjectId));
    for (const { id, email, status } of changes.memberships ?? []) {
      if (!actor || !email || status !== 'invited' || !invitedIds.has(id)) continue;
      const language = (await languageOf(tx, email)) ?? (await languageOf(tx, actor.email)) ?? 'tr';
      const inviter = `${actor.name} (${actor.email})`;
      const words = WORDING[language]({ inviter, project: project.name, url: await proof.linkFor(email) });
      await services.mailer.send(tx, { to: email, language, ...words });
    }
  });
}
