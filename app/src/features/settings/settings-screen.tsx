import { Language, LANGUAGE_NAMES } from '@set-defteri/domain/text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useServices, useSyncStatus, useUser } from '../../core/services';
import { Group, Initials, ListRow, Screen, Section, Segmented, useFeedback } from '../../ui';
import { useDraftCount } from '../scans/drafts/use-drafts';
import { DeleteAccountSheet } from './delete-account-sheet';
import { DriveSection } from './drive-section';
import { NameSheet } from './name-sheet';
import { NotificationsSwitch } from './notifications-switch';
import { PasswordSheet } from './password-sheet';
import { strings } from './strings';
import { useUpdateAccount } from './use-update-account';

const LANGUAGES = Language.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export default function SettingsScreen({ drive }: Route<'settings'>) {
  const t = useStrings(strings);
  const user = useUser();
  const { session } = useServices();
  const { confirm, showFailure } = useFeedback();
  const update = useUpdateAccount();
  const { pending, needsAttention } = useSyncStatus();
  const unsent = pending + needsAttention + useDraftCount();
  const [sheet, setSheet] = useState<'name' | 'password' | 'delete' | null>(null);
  const close = () => setSheet(null);

  async function signOut() {
    const question =
      unsent > 0
        ? { title: t('unsentTitle', { count: unsent }), message: t('unsentMessage'), danger: true }
        : { title: t('signOutTitle'), message: t('signOutMessage') };
    if (await confirm({ ...question, action: t('signOut') })) await session.signOut();
  }

  if (!user) return null;
  return (
    <Screen title={t('title')} layout="form">
      <Section title={t('account')}>
        <Group>
          <ListRow leading={<Initials name={user.name} />} title={user.name} detail={user.email} />
          <ListRow icon={Pencil} title={t('changeName')} chevron onPress={() => setSheet('name')} />
          <ListRow icon={KeyRound} title={t('changePassword')} chevron onPress={() => setSheet('password')} />
        </Group>
      </Section>

      <Section title={t('preferences')}>
        <Segmented
          label={t('language')}
          options={LANGUAGES}
          value={user.language}
          onChange={(language) => void update({ language }).catch(showFailure)}
        />
        <Group>
          <NotificationsSwitch />
        </Group>
      </Section>

      <DriveSection handle={drive} />

      <Group>
        <ListRow icon={LogOut} title={t('signOut')} onPress={signOut} />
        <ListRow icon={UserX} tone="danger" title={t('deleteAccount')} chevron onPress={() => setSheet('delete')} />
      </Group>

      {sheet === 'name' && <NameSheet name={user.name} onClose={close} />}
      {sheet === 'password' && <PasswordSheet email={user.email} onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet user={user} unsent={unsent} onClose={close} />}
    </Screen>
  );
}
