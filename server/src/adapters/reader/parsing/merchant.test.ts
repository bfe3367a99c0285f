import { expect, test } from 'vitest';
import { isSure } from './finding';
import { merchantFrom } from './merchant';
import { spellingOf } from './spelling';

const print = (text, odds) => ({ text, odds: Array.from(text, () => odds) });
const nameFrom = (paddle, tesseract, elsewhere = []) =>
  merchantFrom([spellingOf([print(paddle, 0.9)], [print(tesseract, 0.7)], new Set(elsewhere))]);

test.each([
  ['takes its letters and spaces from Tesseract', 'GOZTEPELICORBA', 'GÖZTEPELİ ÇORBA', 'Göztepeli Çorba'],
  ['loses its legal tail', 'TAYFUN GIDA SAN.VE TIC.LTD.STI.', 'TAYFUN GIDA SAN.VE TİC.LTD.ŞTİ.', 'Tayfun Gıda'],
  ['loses an address on its line', 'LIMAN BUFE MODA CAD. NO:4', 'LİMAN BÜFE MODA CAD. NO:4', 'Liman Büfe'],
  ['gets back the accents that a till left out', 'OZTURK KIRTASIYE', 'OZTURK KIRTASIYE', 'Öztürk Kırtasiye'],
  ['has no digits for letters', 'K0RFEZ 0TOPARK', 'KÖRFEZ OTOPARK', 'Körfez Otopark'],
  ['opens with I where l was read', 'llgaz Pansiyon', 'llgaz Pansiyon', 'Ilgaz Pansiyon'],
  ["is a chain's though a letter was not printed", 'W TSONS A.S.', 'W TSONS A.Ş.', 'Watsons'],
  ["is a chain's own", 'M1GR0S TICARET A.S.', 'MİGROS TİCARET A.Ş.', 'Migros'],
])('a name %s', (_, paddle, tesseract, value) => {
  const name = nameFrom(paddle, tesseract);
  expect([name.value, isSure(name)]).toEqual([value, true]);
});

test('a word that the engines dispute is highlighted, unless the card slip repeats it', () => {
  expect(isSure(nameFrom('HAREN CAFE', 'MAREN CAFE'))).toBe(false);
  const name = nameFrom('HAREN CAFE', 'MAREN CAFE', ['MAREN']);
  expect([name.value, isSure(name)]).toEqual(['Maren Cafe', true]);
});

test('of two readings, the one that can be pronounced wins', () => {
  expect(nameFrom('KAIILAN CAFE', 'KATLAN CAFE').value).toBe('Katlan Cafe');
});
