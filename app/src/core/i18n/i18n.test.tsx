import { renderHook } from '@testing-library/react-native';
import { createI18n, defineStrings, I18nProvider, languageOf, useStrings, useWording } from '.';

function inLanguage(language, hook, codes) {
  const i18n = createI18n(language, codes);
  return renderHook(hook, { wrapper: (props) => <I18nProvider i18n={i18n} {...props} /> }).result.current;
}

const strings = defineStrings({
  tr: { receipts: '{{count}} fiş', remove: 'Kaldır: {{name}}' },
  en: { receipts: '{{count}} receipts', receipts_one: 'One receipt', remove: 'Remove {{name}}' },
});

const useTexts = () => useStrings(strings);

test.each([
  ['tr', ['1 fiş', '2 fiş']],
  ['en', ['One receipt', '2 receipts']],
])('%s counts in its own way', (language, expected) => {
  const t = inLanguage(language, useTexts);
  expect([1, 2].map((count) => t('receipts', { count }))).toEqual(expected);
});

test.each(['<A & B>', '$t(receipts)', '{{name}}', '$& $1'])('the name %s stays text', (name) => {
  const t = inLanguage('en', useTexts);
  expect(t('remove', { name })).toBe(`Remove ${name}`);
});

test("a feature's code is worded like the domain's, and an unknown one never shows raw", () => {
  const word = inLanguage('en', useWording, [{ no_film: { tr: 'Film takın.', en: 'Load some film.' } }]);
  expect(word({ code: 'no_film' })).toBe('Load some film.');
  expect(word('expense_locked')).toMatch(/reopen/);
  expect([word('from_a_newer_server'), word(new Error('secret'))]).toEqual([word('unexpected'), word('unexpected')]);
});

test('only a Turkish device starts in Turkish', () => {
  expect(['tr', 'tr-TR', 'tr_CY', 'en-TR', 'de', 'trv'].map(languageOf)).toEqual(['tr', 'tr', 'tr', 'en', 'en', 'en']);
});
