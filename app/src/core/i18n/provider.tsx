import type { ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { LanguageContext, languageOf, type I18n } from './instance';
import { CODES_NAMESPACE } from './wording';

export function I18nProvider({ i18n, children }: { i18n: I18n; children: ReactNode }) {
  const { language } = useTranslation(CODES_NAMESPACE, { i18n }).i18n;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={languageOf(language)}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
