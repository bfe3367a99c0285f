import { requestEmailCode } from '@set-defteri/domain/accounts';
import type { Invitation } from '@set-defteri/domain/team';
import { useState } from 'react';
import { useFormat, useStrings } from '../../../core/i18n';
import { failureCode, useCommands, useServices, useUser } from '../../../core/services';
import { useNavigation } from '../../../core/shell';
import { Button, Columns, makeStyles, orThrow, Panes, SIZE, Stack, Text, useFeedback, useWide } from '../../../ui';
import { CodeSheet } from './code-sheet';
import { strings } from './strings';

function useAnswer({ membershipId, projectId, projectName: project }: Invitation) {
  const t = useStrings(strings);
  const { run } = useCommands(projectId);
  const { toast } = useFeedback();
  const navigation = useNavigation();
  return async (accepted: boolean) => {
    // The mailed link has done its work, and would now lead to nothing.
    navigation.replace({ name: 'projects' });
    orThrow(await run({ type: 'invitation.answer', membershipId, accepted }));
    toast(accepted ? t('joined', { project }) : t('declined'));
    if (accepted) navigation.switchTo({ name: 'home', projectId });
  };
}

export function InvitationCard({ invitation, disabled }: { invitation: Invitation; disabled: boolean }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const format = useFormat();
  const user = useUser();
  const space = useWide() ? 24 : 16;
  const { api } = useServices();
  const { confirm } = useFeedback();
  const answer = useAnswer(invitation);
  const [awaitingCode, setAwaitingCode] = useState<{ accepted: boolean } | null>(null);

  async function begin(accepted: boolean) {
    if (user?.emailProved) return answer(accepted);
    // Past the limit, the code is in their mail already.
    await api.call(requestEmailCode).catch((error) => failureCode(error) === 'rate_limited' || Promise.reject(error));
    setAwaitingCode({ accepted });
  }

  async function decline() {
    const message = t('declineMessage', { project: invitation.projectName });
    if (await confirm({ title: t('declineTitle'), message, action: t('decline'), danger: true })) await begin(false);
  }

  return (
    <Stack role="group" aria-label={invitation.projectName} pad={space} style={styles.card}>
      <Panes gap={space} align="center">
        <Stack gap={4}>
          <Text variant="label" tone="accent">
            {t('invited')}
          </Text>
          <Text variant="title" heading={2} lines={3}>
            {invitation.projectName}
          </Text>
          <Text variant="caption">{format.instant(invitation.invitedAt)}</Text>
        </Stack>
        <Columns gap={8}>
          <Button label={t('decline')} disabled={disabled} onPress={decline} />
          <Button kind="primary" label={t('accept')} disabled={disabled} onPress={() => begin(true)} />
        </Columns>
      </Panes>
      {awaitingCode && user && (
        <CodeSheet
          email={user.email}
          action={t(awaitingCode.accepted ? 'proveAndAccept' : 'proveAndDecline')}
          onProved={() => answer(awaitingCode.accepted)}
          onClose={() => setAwaitingCode(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.accent, borderRadius: SIZE.radius, backgroundColor: colors.surface },
}));
