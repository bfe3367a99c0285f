import { remaindersOf } from '@set-defteri/domain/advances';
import { isHeldBy, type Advance } from '@set-defteri/domain/books';
import { statementOf } from '@set-defteri/domain/closings';
import { negate } from '@set-defteri/domain/money';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat, useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { FormSelect } from '../../../ui';
import { fieldNames } from '../field-names';
import { useAdvanceName } from '../field-texts';
import { strings } from './strings';
import type { ExpenseForm } from './use-expense-form';

function Sources({ form, membershipId }: { form: ExpenseForm; membershipId: string }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const format = useFormat();
  const nameOf = useAdvanceName();
  const { books } = useOpenProject();
  const [{ statement, remainderOf }] = useState(() => ({
    statement: statementOf(books, membershipId),
    remainderOf: remaindersOf(books),
  }));
  const choice = useWatch({ control: form.control, name: 'paidFrom' });

  // An unapproved expense may still draw on an advance that a closing has covered.
  const chosen = books.advances.get(choice);
  const open = statement.entries.received;
  const isCovered = chosen && isHeldBy(chosen, membershipId) && !open.some(({ id }) => id === choice);
  const advances = [...open, ...(isCovered ? [chosen] : [])].sort((a, b) => a.createdAt - b.createdAt);
  const hasCarried = statement.carriedForward > 0 || choice === 'advance';

  function standingOf(advance: Advance) {
    if (advance === chosen && isCovered) return t('closed');
    const left = remainderOf(advance);
    return t(left < 0 ? 'overdrawn' : 'left', { amount: format.money(left < 0 ? negate(left) : left) });
  }

  function optionFor(advance: Advance) {
    const label = `${nameOf(advance)} · ${standingOf(advance)}`;
    return { value: advance.id, icon: Banknote, label, detail: advance.reason };
  }

  return (
    <FormSelect
      form={form}
      name="paidFrom"
      label={name('paidFrom')}
      options={[
        ...advances.map(optionFor),
        ...(hasCarried ? [{ value: 'advance', icon: Banknote, label: t('carriedForward') }] : []),
        { value: 'pocket', icon: Wallet, label: name('pocket'), detail: t('pocketHint') },
        { value: 'company', icon: Building, label: name('company'), detail: t('companyHint') },
      ]}
    />
  );
}

/** Working out balances passes over a season's books, so it is done again only when the choices may have changed. */
export function PaidFromInput({ form }: { form: ExpenseForm }) {
  const { books, complete } = useOpenProject();
  const membershipId = useWatch({ control: form.control, name: 'membershipId' });
  return <Sources key={[membershipId, complete, books.advances.size].join()} {...{ form, membershipId }} />;
}
