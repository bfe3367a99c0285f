import { Cash } from '@set-defteri/domain/books';
import { suggestedCash, type ClosingCash, type Statement } from '@set-defteri/domain/closings';
import { formatMoney, ZERO } from '@set-defteri/domain/money';
import type { Language } from '@set-defteri/domain/text';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useLanguage } from '../../core/i18n';
import { typedMoney, useForm } from '../../ui';

export const Direction = z.enum(['cashReturned', 'cashPaidOut']);

const NO_CASH: ClosingCash = { cashReturned: ZERO, cashPaidOut: ZERO };

const schemaIn = (language: Language) =>
  z
    .object({ direction: Direction, amount: typedMoney(language, ZERO).pipe(Cash) })
    .transform(({ direction, amount }): ClosingCash => ({ ...NO_CASH, [direction]: amount }));

/** The cash of a closing. It starts at the suggestion, and follows the books until the owner changes it. */
export function useCashForm(statement: Statement, onSubmit: (cash: ClosingCash) => unknown) {
  const language = useLanguage();
  const schema = useMemo(() => schemaIn(language), [language]);
  const suggestion = suggestedCash(statement);
  const direction = suggestion.cashPaidOut > 0 ? 'cashPaidOut' : 'cashReturned';
  const amount = formatMoney(suggestion[direction], language);
  const form = useForm({ schema, defaults: { direction, amount }, onSubmit });
  const { reset, unsaved } = form;
  useEffect(() => (unsaved ? undefined : reset({ direction, amount })), [unsaved, reset, direction, amount]);

  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  return {
    form,
    cash: typed ?? NO_CASH,
    suggested: suggestion[direction],
    isSuggested: Direction.options.every((each) => typed?.[each] === suggestion[each]),
    takeSuggestion: () => reset({ direction, amount }),
  };
}

export type CashForm = ReturnType<typeof useCashForm>;
