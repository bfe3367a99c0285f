import { OpeningIntent } from '@set-defteri/domain/advances';
import { Amount } from '@set-defteri/domain/books';
import type { Language } from '@set-defteri/domain/text';
import * as z from 'zod';
import { typedMoney, type Form } from '../../../ui';

/** The choice of source that draws on no single advance. */
export const CARRIED_FORWARD = 'carried-forward';

/** The form's values are the intent itself, with its amount as typed. */
export function schemaIn(language: Language) {
  const [request, give, handOver] = OpeningIntent.options;
  const amount = typedMoney(language).pipe(Amount);
  const sourceAdvanceId = z.string().transform((choice) => (choice === CARRIED_FORWARD ? null : choice));
  return z.discriminatedUnion('type', [
    request.extend({ amount }),
    give.extend({ amount }),
    handOver.extend({ amount, sourceAdvanceId }),
  ]);
}

export type AdvanceValues = z.input<ReturnType<typeof schemaIn>>;
export type AdvanceForm = Form<AdvanceValues, OpeningIntent>;
