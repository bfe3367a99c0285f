import { PaidFrom } from '@set-defteri/domain/books';
import { SUM_NAMES, type Statement } from '@set-defteri/domain/closings';
import type { Language } from '@set-defteri/domain/text';
import type { Line } from '../../ui';
import { advanceLines, expenseLines } from '../advances/money-lines';

/** The rows behind a statement, under the names and in the order of its sums. */
export const entryLines = ({ entries }: Statement, language: Language): Line[] => [
  ...advanceLines(SUM_NAMES.received[language], entries.received),
  ...advanceLines(SUM_NAMES.handedOn[language], entries.handedOn, { named: true }),
  ...PaidFrom.options.flatMap((source) =>
    expenseLines(
      SUM_NAMES[source][language],
      entries.expenses.filter(({ paidFrom }) => paidFrom === source),
    ),
  ),
];
