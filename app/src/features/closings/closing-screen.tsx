import { spentOn, type Expense, type Membership } from '@set-defteri/domain/books';
import {
  closablePart,
  closingSumsOf,
  remainderAfter,
  statementOf,
  SUM_NAMES,
  unapprovedIn,
  type ClosingCash,
  type Statement,
} from '@set-defteri/domain/closings';
import { sumOf } from '@set-defteri/domain/money';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState } from 'react';
import { useFormat, useLanguage, useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useCommands, useServices } from '../../core/services';
import { useNavigation, useOpenProject } from '../../core/shell';
import {
  Banner,
  Button,
  FormMoney,
  FormSegmented,
  orThrow,
  Screen,
  Stack,
  SubmitButton,
  SummaryList,
  useFeedback,
} from '../../ui';
import { expenseLines } from '../advances/money-lines';
import { NeedsConnection } from '../advances/needs-connection';
import { NotHere } from '../advances/not-here';
import { WholeBooks } from '../advances/whole-books';
import { ArchivedBanner } from '../projects/archived-banner';
import { entryLines } from './entry-lines';
import { HandOverBanners } from './hand-over-banners';
import { strings } from './strings';
import { Sums } from './sums';
import { Direction, useCashForm, type CashForm } from './use-cash-form';

function UnapprovedBanner({ expenses, membershipId }: { expenses: Expense[]; membershipId: string }) {
  const t = useStrings(strings);
  const { money } = useFormat();
  const projectId = useOpenProject().project.id;
  const { push } = useNavigation();
  const review = () => push({ name: 'expenses', projectId, membershipId, status: 'submitted' });
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('waitingTitle', { count: expenses.length })}
      message={t('waitingMessage', { amount: money(sumOf(expenses, spentOn)) })}
      action={<Button kind="quiet" label={t('review')} onPress={review} />}
    />
  );
}

function CashInputs({ form, suggested, isSuggested, takeSuggestion }: CashForm) {
  const t = useStrings(strings);
  const { language, money } = useFormat();
  const options = Direction.options.map((value) => ({ value, label: SUM_NAMES[value][language] }));
  return (
    <Stack gap={16}>
      <FormSegmented form={form} name="direction" label={t('cash')} labelHidden options={options} />
      <FormMoney form={form} name="amount" label={t('amount')} hint={isSuggested ? t('isSuggested') : undefined} />
      {!isSuggested && (
        <Button kind="quiet" label={t('useSuggested', { amount: money(suggested) })} onPress={takeSuggestion} />
      )}
    </Stack>
  );
}

/** Asks, closes what was on the screen, and opens the closing with its PDF. */
function useClose({ id: membershipId, name }: Membership, covered: Statement) {
  const t = useStrings(strings);
  const { money } = useFormat();
  const projectId = useOpenProject().project.id;
  const { run } = useCommands(projectId);
  const { replace } = useNavigation();
  const { confirm, toast } = useFeedback();
  const [closingId] = useState(useServices().newId);

  function cashText({ cashReturned, cashPaidOut }: ClosingCash) {
    if (cashReturned > 0) return t('returns', { name, amount: money(cashReturned) });
    return cashPaidOut > 0 ? t('isPaid', { name, amount: money(cashPaidOut) }) : t('noCash');
  }

  return async (cash: ClosingCash) => {
    const message = [cashText(cash), t('willLock')].join(' ');
    if (!(await confirm({ title: t('closeTitle'), message, action: t('close') }))) return;
    const remainder = remainderAfter(covered, cash);
    orThrow(await run({ type: 'closing.close', closingId, membershipId, ...cash, remainder }));
    toast(t('closed'));
    replace({ name: 'pastClosing', projectId, membershipId, closingId });
  };
}

function ClosingForm({ person }: { person: Membership }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { books } = useOpenProject();
  const statement = useMemo(() => statementOf(books, person.id), [books, person.id]);
  const [covered, unapproved] = [closablePart(statement), unapprovedIn(statement)];
  const cashForm = useCashForm(statement, useClose(person, covered));
  const { form, cash } = cashForm;
  const lines = [...entryLines(covered, language), ...expenseLines(t('waiting'), unapproved)];

  return (
    <Screen
      title={t('closing')}
      subtitle={person.name}
      layout="list"
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} label={t('close')} />}
    >
      <SummaryList lines={lines} emptyMessage={t('nothingCovered')}>
        <ArchivedBanner />
        <NeedsConnection message={t('closeOffline')} />
        <HandOverBanners membershipId={person.id} />
        <CashInputs {...cashForm} />
        <Sums sums={closingSumsOf(covered, cash)} statement={covered} />
        {unapproved.length > 0 && <UnapprovedBanner expenses={unapproved} membershipId={person.id} />}
      </SummaryList>
    </Screen>
  );
}

export default function ClosingScreen({ membershipId }: Route<'closing'>) {
  const title = useStrings(strings)('closing');
  const person = useOpenProject().books.memberships.get(membershipId);
  return <WholeBooks title={title}>{person ? <ClosingForm person={person} /> : <NotHere title={title} />}</WholeBooks>;
}
