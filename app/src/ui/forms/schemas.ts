import { parseDay } from '@set-defteri/domain/calendar';
import { parseMoney, type Kurus } from '@set-defteri/domain/money';
import type { Language } from '@set-defteri/domain/text';
import * as z from 'zod';

function refuse(context: z.RefinementCtx, code: string): never {
  context.addIssue({ code: 'custom', message: code });
  return z.NEVER;
}

/** Reads a money field's text. Pipe it into the domain's own limits: `typedMoney(language).pipe(Amount)`. */
export const typedMoney = (language: Language, whenBlank?: Kurus) =>
  z.string().transform((typed, context): number => {
    const parsed = parseMoney(typed, language);
    if (parsed.ok) return parsed.amount;
    return parsed.problem === 'required' && whenBlank !== undefined ? whenBlank : refuse(context, parsed.problem);
  });

/** Reads a date field's text. */
export const TypedDay = z
  .string()
  .transform((typed, context) => parseDay(typed) ?? refuse(context, typed.trim() ? 'date_unreadable' : 'required'));
