import { parseDay } from '@set-defteri/domain/calendar';
import type { Paper } from '@set-defteri/domain/duplicates';
import { parseMoney } from '@set-defteri/domain/money';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat, useLanguage, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Banner, Button } from '../../ui';
import type { ExpenseForm } from '../expenses/form/use-expense-form';
import { strings } from './strings';
import { useSuspicions, type Suspicion } from './use-suspicions';

const TYPING_PAUSE_MS = 300;

/** The form as a paper, as it stood when typing last paused. */
function useTypedPapers({ control }: ExpenseForm, id: string): Paper[] {
  const { receipt, ettn, sellerTaxId, documentNumber, merchant, kind, ...typed } = useWatch({ control });
  const money = parseMoney(typed.amount ?? '', useLanguage());
  const [amount, date] = [money.ok ? money.amount : undefined, parseDay(typed.date ?? '') ?? undefined];
  const latest = JSON.stringify([{ id, receipt, ettn, sellerTaxId, documentNumber, merchant, kind, amount, date }]);

  const [settled, setSettled] = useState(latest);
  useEffect(() => {
    if (latest === settled) return;
    const timer = setTimeout(() => setSettled(latest), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [latest, settled]);
  return useMemo(() => JSON.parse(settled), [settled]);
}

export function TwinBanner({ certainty, twinId }: Suspicion) {
  const t = useStrings(strings);
  const format = useFormat();
  const { project, books } = useOpenProject();
  const { leave, push } = useNavigation();
  const look = { tone: 'warning', icon: Copy, title: t(certainty) } as const;

  const twin = books.expenses.get(twinId ?? '');
  if (!twin) return <Banner {...look} message={t(`${certainty}-${twinId ? 'draft' : 'crew'}`)} />;

  const facts = [books.memberships.get(twin.membershipId)?.name, format.shortDay(twin.date), format.money(twin.amount)];
  const open = () => leave(() => push({ name: 'expense', projectId: project.id, expenseId: twin.id }));
  return (
    <Banner
      {...look}
      message={t(`${certainty}-expense`, { what: facts.join(' · ') })}
      action={<Button kind="quiet" label={t('open')} onPress={open} />}
    />
  );
}

interface DuplicateWarningProps {
  form: ExpenseForm;
  expenseId: string;
  /** Scans that are not expenses yet. */
  drafts?: Paper[];
}

/** Stands above a form's buttons, and never keeps them from working. */
export function DuplicateWarning({ form, expenseId, drafts }: DuplicateWarningProps) {
  const suspicion = useSuspicions(useTypedPapers(form, expenseId), drafts).suspicionOf(expenseId);
  return suspicion && <TwinBanner {...suspicion} />;
}
