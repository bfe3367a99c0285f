import { signed, type Books, type Expense, type ExpenseFields } from '@set-defteri/domain/books';
import { subtract, type Kurus } from '@set-defteri/domain/money';
import { useFormat, useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Fact, Group, Money } from '../../../ui';
import { fieldNames } from '../field-names';
import { useFieldTexts } from '../field-texts';
import { strings } from './strings';

const TOLD = [
  'membershipId',
  'date',
  'merchant',
  'category',
  'paidFrom',
  'episodeId',
  'departmentId',
  'documentType',
  'documentNumber',
  'sellerTaxId',
  'ettn',
  'scannedAmount',
  'note',
] as const;

interface FieldFactsProps {
  fields: ExpenseFields;
  membershipId: string;
  /** Absent for a project that the person has left. */
  books: Books | undefined;
  /** Those that the screen shows elsewhere. */
  except?: (typeof TOLD)[number][];
}

/** Every field that has something to say, but for the amount. */
export function FieldFacts({ fields, membershipId, books, except }: FieldFactsProps) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const format = useFormat();
  const all = useFieldTexts(books)(fields);
  const texts = {
    ...all,
    membershipId: books?.memberships.get(membershipId)?.name,
    paidFrom: all.advanceId || all.paidFrom,
    scannedAmount: fields.scannedAmount === fields.amount ? '' : all.scannedAmount,
  };
  const vatByRate = fields.vatLines.map(({ rate, vat }) => ({
    label: t('vatAt', { rate: format.percent(rate) }),
    amount: vat,
  }));
  const figures: { label: string; amount: Kurus }[] = [
    { label: t('net'), amount: subtract(fields.amount, fields.vatAmount) },
    ...(vatByRate.length > 0 ? vatByRate : [{ label: t('vat'), amount: fields.vatAmount }]),
  ];

  return (
    <Group>
      {figures.map(({ label, amount }, index) => (
        <Fact key={index} label={label}>
          <Money amount={signed(fields, amount)} />
        </Fact>
      ))}
      {TOLD.filter((field) => texts[field] && !except?.includes(field)).map((field) => (
        <Fact key={field} label={name(field)}>
          {texts[field]}
        </Fact>
      ))}
    </Group>
  );
}

export function ExpenseFacts({ expense, except }: { expense: Expense } & Pick<FieldFactsProps, 'except'>) {
  return (
    <FieldFacts fields={expense} membershipId={expense.membershipId} books={useOpenProject().books} except={except} />
  );
}
