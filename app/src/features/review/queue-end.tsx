import { summaryOf } from '@set-defteri/domain/expenses';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useFormat, useStrings } from '../../core/i18n';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../core/shell';
import { Button, EmptyState, LoadingState } from '../../ui';
import type { Deed } from './sitting';
import { strings } from './strings';

/** In place of an empty queue. It says "done" only once the server has every verdict. */
export function QueueEnd({ deeds }: { deeds: Deed[] }) {
  const t = useStrings(strings);
  const format = useFormat();
  const projectId = useOpenProject().project.id;
  const { push, switchTo } = useNavigation();

  if (deeds.some(({ isSent }) => !isSent)) return <LoadingState />;
  if (deeds.length === 0) {
    return (
      <EmptyState icon={SECTION_ICONS.review} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('toExpenses')} onPress={() => switchTo({ name: 'expenses', projectId })} />
      </EmptyState>
    );
  }
  const { count, uncounted: rejected, spent } = summaryOf(deeds.flatMap(({ expenses }) => expenses));
  const message = t('doneMessage', { approved: count - rejected, rejected, amount: format.money(spent) });
  return (
    <EmptyState icon={CheckCheck} tone="good" title={t('doneTitle')} message={message}>
      <Button kind="primary" label={t('toReports')} onPress={() => push({ name: 'reports', projectId })} />
    </EmptyState>
  );
}
