import type { Expense } from '@set-defteri/domain/books';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Button, IconButton, useWide } from '../../../ui';
import { AttentionBanner } from '../../attention/attention-banner';
import { History } from '../../history';
import { ArchivedBanner } from '../../projects/archived-banner';
import { useFieldTexts } from '../field-texts';
import { MissingExpense } from '../missing-expense';
import { ReceiptPicture } from '../receipt/receipt-picture';
import { ReceiptScreen } from '../receipt/receipt-screen';
import { useExpenseActions } from '../use-expense-actions';
import { ExpenseFacts } from './expense-facts';
import { StepButtons, useNextSteps } from './next-steps';
import { FramedAmount, StandingBanner } from './standing';
import { strings } from './strings';

function Details({ expense }: { expense: Expense }) {
  const t = useStrings(strings);
  const wide = useWide();
  const { back } = useNavigation();
  const texts = useFieldTexts(useOpenProject().books)(expense);
  const actions = useExpenseActions().actionsOn(expense);
  const steps = useNextSteps(expense, actions);
  const { edit, remove } = actions;
  const HeaderButton = wide ? Button : IconButton;
  const picture = <ReceiptPicture receipt={expense.receipt} expenseId={expense.id} height={wide ? undefined : 320} />;

  return (
    <ReceiptScreen
      picture={picture}
      title={texts.merchant || texts.category}
      subtitle={texts.date}
      actions={
        <>
          {edit && !steps.some(({ onPress }) => onPress === edit) && (
            <HeaderButton icon={Pencil} label={t('edit')} onPress={edit} />
          )}
          {remove && <HeaderButton icon={Trash} label={t('remove')} onPress={() => remove().then(back)} />}
        </>
      }
      footer={steps.length > 0 && <StepButtons key={expense.revision} steps={steps} />}
    >
      <FramedAmount expense={expense} />
      <ArchivedBanner />
      <AttentionBanner rowId={expense.id} />
      <StandingBanner expense={expense} />
      {!wide && expense.receipt && picture}
      <ExpenseFacts expense={expense} />
      <History subjectId={expense.id} version={expense.revision} />
    </ReceiptScreen>
  );
}

export default function ExpenseScreen({ expenseId }: Route<'expense'>) {
  const expense = useOpenProject().books.expenses.get(expenseId);
  return expense ? <Details expense={expense} /> : <MissingExpense />;
}
