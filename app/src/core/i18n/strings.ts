import { Language } from '@set-defteri/domain/text';
import type { i18n as I18n } from 'i18next';
import { use } from 'react';
import { I18nContext, useTranslation } from 'react-i18next';

type Texts = Record<string, string>;

/** Every Turkish key. Turkish has one form after a number, so only English adds `key_one`. */
type English<Turkish> = Record<keyof Turkish, string> & Partial<Record<`${keyof Turkish & string}_one`, string>>;

type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Blanks<Rest> : never;

type Values<Text> = [Blanks<Text>] extends [never]
  ? []
  : [values: { [Name in Blanks<Text>]: Name extends 'count' ? number : string | number }];

export type Translate<Turkish extends Texts> = <Key extends keyof Turkish & string>(
  key: Key,
  ...values: Values<Turkish[Key]>
) => string;

export interface Strings<Turkish extends Texts> {
  namespace: string;
  tr: Turkish;
  en: English<Turkish>;
}

let defined = 0;

/** A feature's own texts. They travel with the screens that use them, and no registry lists them. */
export const defineStrings = <const Turkish extends Texts>(texts: {
  tr: Turkish;
  en: NoInfer<English<Turkish>>;
}): Strings<Turkish> => ({ namespace: `strings-${defined++}`, ...texts });

function register<Turkish extends Texts>(i18n: I18n, strings: Strings<Turkish>): string {
  if (!i18n.hasResourceBundle('tr', strings.namespace)) {
    for (const language of Language.options) i18n.addResourceBundle(language, strings.namespace, strings[language]);
  }
  return strings.namespace;
}

export function useStrings<Turkish extends Texts>(strings: Strings<Turkish>): Translate<Turkish> {
  const t: unknown = useTranslation(register(use(I18nContext).i18n, strings)).t;
  return t as Translate<Turkish>;
}
