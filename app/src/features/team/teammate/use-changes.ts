import type { Intent } from '@set-defteri/domain/commands';
import type { Teammate } from '@set-defteri/domain/team';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useStrings } from '../../../core/i18n';
import { useCan, useCommands } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { orThrow, useFeedback, type Action, type Glyph, type ListRowProps } from '../../../ui';
import { holdsBackup } from './removal-sheet';
import { strings } from './strings';

export type FurtherSheet = 'address' | 'removal';

const intentsAbout = ({ id: membershipId, name, email }: Teammate) =>
  ({
    invite: { type: 'invitation.send', membershipId, email: email ?? '' },
    resend: { type: 'invitation.resend', membershipId },
    withdraw: { type: 'invitation.withdraw', membershipId },
    takeBack: { type: 'crew.add', membershipId, name },
    makeOwner: { type: 'crew.setRole', membershipId, role: 'owner' },
    makeMember: { type: 'crew.setRole', membershipId, role: 'member' },
    remove: { type: 'crew.remove', membershipId },
  }) satisfies Record<string, Intent>;

/** What an owner can do now about someone's place in the crew. */
export function useChanges(teammate: Teammate, open: (further: FurtherSheet) => void): ListRowProps[] {
  const { id, name, email, userId, status, hasBooks, addedByName } = teammate;
  const t = useStrings(strings);
  const { project, me } = useOpenProject();
  const can = useCan(project.id);
  const { run } = useCommands(project.id);
  const { confirm, toast } = useFeedback();
  const { switchTo } = useNavigation();
  const to = intentsAbout(teammate);

  async function change(intent: Intent, done: string, options?: { undo: Action }) {
    orThrow(await run(intent));
    toast(done, options);
  }

  const withdraw = () => change(to.withdraw, t('withdrawn'), { undo: () => run(to.invite) });

  async function makeOwner() {
    const question = { title: t('makeOwnerTitle', { name }), message: t('makeOwnerMessage'), action: t('makeOwner') };
    if (await confirm(question)) await change(to.makeOwner, t('madeOwner', { name }));
  }

  async function makeMember() {
    const message = [t('makeMemberMessage'), holdsBackup(project, id) ? t('backupStops') : ''].join(' ');
    if (!(await confirm({ title: t('makeMemberTitle', { name }), message, action: t('makeMember') }))) return;
    await change(to.makeMember, t('madeMember', { name }));
    if (id === me.id) switchTo({ name: 'home', projectId: project.id });
  }

  const row = (icon: Glyph, title: string, onPress: Action): ListRowProps => ({ icon, title, onPress });
  const removal = row(UserMinus, t(id === me.id ? 'leave' : 'remove'), () => open('removal'));
  return [
    can(to.invite) && email !== null && row(Send, t('inviteAgain'), () => change(to.invite, t('sent'))),
    can(to.invite) && userId === null && hasBooks && row(MailPlus, t('inviteAddress'), () => open('address')),
    can(to.resend) && row(Send, t('resend'), () => change(to.resend, t('sent'))),
    can(to.withdraw) && row(MailX, t('withdraw'), withdraw),
    can(to.takeBack) && row(UserPlus, t('takeBack'), () => change(to.takeBack, t('takenBack', { name }))),
    can(to.makeOwner) && row(KeyRound, t('makeOwner'), makeOwner),
    can(to.makeMember) && row(UserRound, t('makeMember'), makeMember),
    // For someone who is only invited, withdrawing is removing.
    can(to.remove) && (status !== 'invited' || addedByName) && { ...removal, tone: 'danger' as const },
  ].filter((offered) => offered !== false);
}
