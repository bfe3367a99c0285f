import { Language } from '@set-defteri/domain/text';
import { createInstance, type i18n as I18n } from 'i18next';
import { createContext, use } from 'react';
import { FAILURES } from './failures';
import { REFUSALS } from './refusals';
import { CODES_NAMESPACE, type Codes } from './wording';

export type { I18n };

/** Turkish on a Turkish device, and English on any other. */
export const languageOf = (locale: string): Language => (/^tr(?![a-z])/i.test(locale) ? 'tr' : 'en');

export function createI18n(language: Language, featureCodes: Codes[] = []): I18n {
  const i18n = createInstance({
    lng: language,
    fallbackLng: 'tr',
    resources: {},
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // React Native draws text as text.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  for (const [code, sentence] of [REFUSALS, FAILURES, ...featureCodes].flatMap((codes: Codes) =>
    Object.entries(codes),
  )) {
    for (const each of Language.options) i18n.addResource(each, CODES_NAMESPACE, code, sentence[each]);
  }
  return i18n;
}

/** Every figure in a long list reads the language, and a context costs far less than a subscription each. */
export const LanguageContext = createContext<Language>('tr');

export const useLanguage = (): Language => use(LanguageContext);
