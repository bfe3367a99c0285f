import type { Expense } from '@set-defteri/domain/books';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { Button, Columns, IconButton, SIZE, Stack, useWide, type ButtonProps } from '../../../ui';
import { AttentionBanner } from '../../attention/attention-banner';
import { History } from '../../history';
import { ArchivedBanner } from '../../projects/archived-banner';
import { useFieldTexts } from '../field-texts';
import { MissingExpense } from '../missing-expense';
import { ReceiptPicture } from '../receipt/receipt-picture';
import { ReceiptScreen } from '../receipt/receipt-screen';
import { useExpenseActions, type ExpenseActions } from '../use-expense-actions';
import { ExpenseFacts } from './expense-facts';
import { FramedAmount, StandingBanner } from './standing';
import { strings } from './strings';

/** The step that moves the expense on for this person, after the one that sends it back. */
function useNextSteps({ status }: Expense, actions: ExpenseActions): ButtonProps[] {
  const t = useStrings(strings);
  function firstOf(names: (keyof ExpenseActions)[], kind: ButtonProps['kind']): ButtonProps[] {
    const name = names.find((each) => actions[each]);
    const onPress = name && actions[name];
    if (!onPress) return [];
    const label = t(name === 'edit' && status === 'rejected' ? 'correct' : name);
    return [{ label, onPress, kind: name === 'reject' ? 'danger' : kind }];
  }
  return [
    ...firstOf(['reject', 'reopen', 'backToDraft'], 'secondary'),
    ...firstOf(['restore', 'approve', 'submit', 'edit'], 'primary'),
  ];
}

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
      footer={
        steps.length > 0 && (
          <Stack width="100%" style={wide && { maxWidth: (SIZE.form / 2) * steps.length, alignSelf: 'flex-end' }}>
            <Columns gap={8} align="center">
              {steps.map((step) => (
                <Button key={step.label} {...step} />
              ))}
            </Columns>
          </Stack>
        )
      }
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
