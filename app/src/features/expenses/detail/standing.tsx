import { isOwner, signed, type Expense } from '@set-defteri/domain/books';
import { hasOddVatRate } from '@set-defteri/domain/expenses';
import Lock from 'lucide-react-native/icons/lock';
import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo';
import { useStrings, useWording } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Banner, Frame, Money, Row, Tag } from '../../../ui';
import { ExpenseTag } from '../expense-tag';
import { fieldNames } from '../field-names';
import { BackupTag } from '../receipt/backup-state';
import { strings } from './strings';

export function FramedAmount({ expense }: { expense: Expense }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  return (
    <Frame gap={8} padY={20} align="center">
      <Money
        variant="hero"
        amount={signed(expense, expense.amount)}
        struck={expense.deleted || expense.status === 'rejected'}
      />
      {!expense.deleted && (
        <Row gap={8} justify="center" wrap>
          <ExpenseTag expense={expense} />
          {expense.kind === 'refund' && <Tag icon={Undo} label={name('refund')} />}
          {hasOddVatRate(expense) && <Tag icon={Percent} tone="warning" label={t('oddRate')} />}
          <BackupTag expense={expense} />
        </Row>
      )}
    </Frame>
  );
}

/** Why an expense does not count, or cannot change. It draws nothing where there is nothing to explain. */
export function StandingBanner({ expense }: { expense: Expense }) {
  const t = useStrings(strings);
  const word = useWording();
  const { me } = useOpenProject();
  const { deleted, status, rejectionReason, closingId } = expense;
  if (deleted) return <Banner tone="muted" icon={Trash} message={t('isDeleted')} />;
  if (rejectionReason) return <Banner tone="danger" title={t('reason')} message={rejectionReason} />;
  if (status === 'draft') return <Banner tone="muted" message={t('isDraft')} />;
  if (closingId && isOwner(me)) return <Banner tone="muted" icon={Lock} message={word('covered_by_closing')} />;
  return status === 'approved' && !isOwner(me) && <Banner tone="muted" icon={Lock} message={word('expense_locked')} />;
}
