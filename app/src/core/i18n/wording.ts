import { Failure } from '@set-defteri/domain/api';
import type { Language } from '@set-defteri/domain/text';
import { useTranslation } from 'react-i18next';

export const CODES_NAMESPACE = 'codes';

/** For each refusal, failure or schema code, a sentence that says what to do next. */
export type Codes<Code extends string = string> = Record<Code, Record<Language, string>>;

/** A code as it stands, or that of an error which carries one. */
export const codeOf = (problem: unknown): string | undefined =>
  typeof problem === 'string' ? problem : Failure.safeParse(problem).data?.code;

/** Words a code or an error. What has no sentence of its own gets that of `fallback`. */
export function useWording(): (problem: unknown, fallback?: string) => string {
  const { t } = useTranslation(CODES_NAMESPACE);
  return (problem, fallback = 'unexpected') => t([codeOf(problem) ?? fallback, fallback]);
}
