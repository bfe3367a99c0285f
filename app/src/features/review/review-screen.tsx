import { summaryOf } from '@set-defteri/domain/expenses';
import type { Queued } from '@set-defteri/domain/review';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat, useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useOffline } from '../../core/services';
import { SyncBadge, useNavigation, useOpenProject } from '../../core/shell';
import { IconButton, OfflineBanner, Screen, SIZE, Stack, useWide } from '../../ui';
import { WholeBooks } from '../advances/whole-books';
import { useExpenseActions } from '../expenses/use-expense-actions';
import { useRejectionReason } from '../expenses/use-rejection-reason';
import { ArchivedBanner } from '../projects/archived-banner';
import { ApproveClean } from './approve-clean';
import { BulkProgress } from './bulk-progress';
import { Controls, type Moves } from './controls';
import { FLAG_LOOKS } from './flags';
import { LastDeed } from './last-deed';
import { QueueEnd } from './queue-end';
import { QueueList } from './queue-list';
import { strings } from './strings';
import { UnderReview } from './under-review';
import { useQueue, type Queue } from './use-queue';
import { useSeen } from './use-seen';

/** In a narrower window the list gives its room to the picture. */
const ROOMY_PX = 1200;
const PICTURES_AHEAD = 3;

function useMoves({ sitting, index, stepTo }: Queue, { expense, flags }: Queued, isSeen: boolean): Moves {
  const online = !useOffline();
  const allowed = useExpenseActions().actionsOn(expense);
  const askReason = useRejectionReason();

  async function reject() {
    const reason = await askReason(flags.map(({ kind }) => FLAG_LOOKS[kind].reason).find(Boolean));
    if (reason) sitting.reject(expense, reason);
  }

  return {
    previous: stepTo(index - 1),
    next: stepTo(index + 1),
    edit: allowed.edit,
    reject: online && allowed.reject ? () => void reject() : undefined,
    // Too early a press is ignored. A button that went dim for every receipt would blink, and drop the focus.
    approve: online && allowed.approve ? () => isSeen && sitting.approve([expense]) : undefined,
  };
}

interface DeskProps {
  queue: Queue;
  item: Queued;
  progress: ReactNode;
  lastDeed: ReactNode;
}

function Desk({ queue, item, progress, lastDeed }: DeskProps) {
  const t = useStrings(strings);
  const format = useFormat();
  const wide = useWide();
  const roomy = useWindowDimensions().width >= ROOMY_PX;
  const { id: projectId, archived } = useOpenProject().project;
  const { replace } = useNavigation();
  const offline = useOffline();

  const { items, index } = queue;
  const expenses = useMemo(() => items.map(({ expense }) => expense), [items]);
  const { spent } = useMemo(() => summaryOf(expenses), [expenses]);
  const isSeen = useSeen(item.expense, expenses.slice(index + 1, index + 1 + PICTURES_AHEAD));
  const moves = useMoves(queue, item, isSeen);

  // Only once the person stays on it: browsers limit how often an address may change, and a held arrow key is faster.
  const expenseId = item.expense.id;
  useEffect(() => {
    if (isSeen) replace({ name: 'review', projectId, expenseId });
  }, [isSeen, replace, projectId, expenseId]);

  const approveClean = <ApproveClean queue={queue} disabled={offline || archived} />;
  return (
    <Screen
      layout="full"
      title={t('title')}
      subtitle={t('place', { number: index + 1, total: items.length, amount: format.money(spent) })}
      actions={
        wide ? (
          <>
            <SyncBadge />
            {approveClean}
          </>
        ) : (
          moves.edit && <IconButton icon={Pencil} label={t('edit')} onPress={moves.edit} />
        )
      }
      toolbar={
        <>
          <ArchivedBanner />
          {offline ? <OfflineBanner message={t('offline')} /> : !wide && approveClean}
          {progress}
        </>
      }
      footer={<Controls moves={moves}>{lastDeed}</Controls>}
    >
      <Stack grow style={wide && styles.panes}>
        {roomy && <QueueList queue={queue} />}
        <UnderReview {...item} isSeen={isSeen} />
      </Stack>
    </Screen>
  );
}

function Review(route: Route<'review'>) {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const queue = useQueue(route);
  const { sitting, deeds, item } = queue;

  const [last, bulk] = [deeds.at(-1), deeds.find(({ isSent, expenses }) => !isSent && expenses.length > 1)];
  const lastDeed = last && <LastDeed deed={last} onUndo={sitting.undo} />;
  const progress = bulk && <BulkProgress deed={bulk} />;
  if (item) return <Desk {...{ queue, item, progress, lastDeed }} />;
  return (
    <Screen title={t('title')} subtitle={project.name} toolbar={progress} footer={lastDeed}>
      <QueueEnd deeds={deeds} />
    </Screen>
  );
}

/** With part of the books missing, a duplicate could pass unflagged. */
export default function ReviewScreen(route: Route<'review'>) {
  const t = useStrings(strings);
  return (
    <WholeBooks title={t('title')}>
      <Review {...route} />
    </WholeBooks>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: 16, paddingHorizontal: SIZE.wideGutter, paddingBottom: 16 },
});
