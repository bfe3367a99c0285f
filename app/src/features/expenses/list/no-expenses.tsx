import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useStrings } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Button, EmptyState, LoadingState } from '../../../ui';
import { strings } from './strings';

/** `onClear` is given where it is a filter that leaves nothing. */
export function NoExpenses({ onClear }: { onClear?: () => void }) {
  const t = useStrings(strings);
  const { project, complete } = useOpenProject();
  const { push } = useNavigation();
  if (!complete) return <LoadingState />;
  if (onClear) {
    return (
      <EmptyState icon={SearchX} tone="muted" title={t('noMatchTitle')} message={t('noMatchMessage')}>
        <Button label={t('showAll')} onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')}>
      {!project.archived && (
        <>
          <Button kind="primary" label={t('scan')} onPress={() => push({ name: 'scan', projectId: project.id })} />
          <Button kind="quiet" label={t('type')} onPress={() => push({ name: 'newExpense', projectId: project.id })} />
        </>
      )}
    </EmptyState>
  );
}
