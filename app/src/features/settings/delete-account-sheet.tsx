import { deleteAccount, type User } from '@set-defteri/domain/accounts';
import { fateWithout } from '@set-defteri/domain/team';
import BookCheck from 'lucide-react-native/icons/book-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStrings, useWording } from '../../core/i18n';
import { useAccount, useProjects, useServices } from '../../core/services';
import { useNavigation } from '../../core/shell';
import {
  Banner,
  FormText,
  Group,
  ListRow,
  Sheet,
  Stack,
  SubmitButton,
  Tag,
  Text,
  useFeedback,
  useForm,
} from '../../ui';
import { AccountAddress } from '../accounts/account-address';
import { strings } from './strings';

const FATES = {
  kept: { tone: 'muted', icon: BookCheck },
  deleted: { tone: 'danger', icon: Trash },
  needs_owner: { tone: 'warning', icon: TriangleAlert },
} as const;

interface DeleteAccountProps {
  user: User;
  /** How many entries on this device have not reached the server. */
  unsent: number;
  onClose: () => void;
}

export function DeleteAccountSheet({ user, unsent, onClose }: DeleteAccountProps) {
  const t = useStrings(strings);
  const word = useWording();
  const { api, signOutAndErase } = useServices();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const credits = useAccount()?.credits ?? 0;
  const projects = useProjects().map(({ project, books }) => ({ project, fate: fateWithout(books, user.id) }));
  const mustHandOver = projects.some(({ fate }) => fate === 'needs_owner');

  const form = useForm({
    schema: deleteAccount.body,
    defaults: { password: '' },
    async onSubmit(body) {
      await api.call(deleteAccount, { body });
      await signOutAndErase();
      toast(t('accountDeleted'));
    },
    fieldOf: { password_wrong: 'password' },
  });

  function openTeam(projectId: string) {
    onClose();
    navigation.push({ name: 'team', projectId });
  }

  const losses = [
    t('whatGoes'),
    credits > 0 && t('losesCredits', { count: credits }),
    unsent > 0 && t('losesUnsent', { count: unsent }),
    t('irreversible'),
  ];

  return (
    <Sheet
      title={t('deleteAccount')}
      onClose={onClose}
      footer={!mustHandOver && <SubmitButton form={form} kind="danger" label={t('deleteForGood')} />}
    >
      <Banner tone="muted" icon={BookCheck} title={t('whatStays')} message={t('whatStaysDetail')} />
      <Text>{losses.filter(Boolean).join(' ')}</Text>
      {mustHandOver && <Banner tone="warning" title={t('handOverTitle')} message={word('hand_over_first')} />}
      {projects.length > 0 && (
        <Group>
          {projects.map(({ project, fate }) => (
            <ListRow
              key={project.id}
              title={project.name}
              trailing={<Tag label={t(fate)} {...FATES[fate]} />}
              {...(fate === 'needs_owner' && { chevron: true, onPress: () => openTeam(project.id) })}
            />
          ))}
        </Group>
      )}
      {!mustHandOver && (
        <Stack role="form" gap={16}>
          <AccountAddress email={user.email} />
          <FormText form={form} name="password" kind="password" label={t('password')} />
        </Stack>
      )}
    </Sheet>
  );
}
