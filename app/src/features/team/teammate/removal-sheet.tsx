import type { Project } from '@set-defteri/domain/books';
import { getLastSync } from '@set-defteri/domain/sync';
import type { Teammate } from '@set-defteri/domain/team';
import { useFormat, useStrings } from '../../../core/i18n';
import { useCommands, useEndpoint } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Banner, Button, Columns, Fact, Group, orThrow, Sheet, Text, useFeedback } from '../../../ui';
import { SettlementFact } from './figures';
import { strings } from './strings';

export const holdsBackup = ({ driveBackup, driveMembershipId }: Project, membershipId: string): boolean =>
  driveBackup && driveMembershipId === membershipId;

function LastSyncFact(params: { projectId: string; membershipId: string }) {
  const t = useStrings(strings);
  const format = useFormat();
  const { data, isPending } = useEndpoint(getLastSync, { params }, { gcTime: 0 });
  const unknown = isPending ? '…' : t('unknown');
  return <Fact label={t('lastSync')}>{data?.syncedAt ? format.instant(data.syncedAt) : unknown}</Fact>;
}

/** Shows what would be left open, in money and in unsent entries, before anyone is removed. */
export function RemovalSheet({ teammate, onClose }: { teammate: Teammate; onClose: () => void }) {
  const { id: membershipId, name, standing, toSettle } = teammate;
  const t = useStrings(strings);
  const { project, me, complete } = useOpenProject();
  const { run } = useCommands(project.id);
  const { toast } = useFeedback();
  const { switchTo } = useNavigation();
  const isMe = membershipId === me.id;
  const hasDevice = standing === 'active' && !isMe;

  async function remove() {
    orThrow(await run({ type: 'crew.remove', membershipId }));
    onClose();
    toast(isMe ? t('left') : t('removed', { name }));
    if (isMe) switchTo({ name: 'projects' });
  }

  return (
    <Sheet
      title={isMe ? t('leaveTitle') : t('removeTitle', { name })}
      onClose={onClose}
      footer={
        <Columns gap={8} align="center">
          <Button label={t('cancel')} onPress={onClose} />
          <Button kind="danger" label={t(isMe ? 'leave' : 'remove')} onPress={remove} />
        </Columns>
      }
    >
      <Text tone="muted">{t(isMe ? 'leaveMessage' : 'removeMessage')}</Text>
      {complete && toSettle !== 0 && <Banner tone="warning" message={t('unsettled')} />}
      <Group>
        <SettlementFact teammate={teammate} />
        {hasDevice && <LastSyncFact projectId={project.id} membershipId={membershipId} />}
      </Group>
      {hasDevice && <Text variant="caption">{t('accessEnds')}</Text>}
      {holdsBackup(project, membershipId) && <Text variant="caption">{t('backupStops')}</Text>}
    </Sheet>
  );
}
