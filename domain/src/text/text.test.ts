import { expect, test } from 'vitest';
import { Email, fileStem, lowerCase, requiredText, upperCase } from '.';

test('Turkish keeps its dotted and dotless i apart in either case', () => {
  expect([upperCase('ışık iletişim', 'tr'), lowerCase('IŞIK İLETİŞİM', 'tr')]).toEqual([
    'IŞIK İLETİŞİM',
    'ışık iletişim',
  ]);
  expect([upperCase('taxi', 'en'), lowerCase('TAXI', 'en')]).toEqual(['TAXI', 'taxi']);
});

test.each([
  'ISIK@example.com',
  ' İSİK@EXAMPLE.COM ',
  'ısık@example.com',
  'İSİK@example.com'.toLowerCase(),
  '\u202aisik@example.com \u202c',
])('"%s" is isik@example.com', (typed) => {
  expect(Email.parse(typed)).toBe('isik@example.com');
});

test('text loses only what cannot be stored', () => {
  expect(requiredText(40).parse(' =1+1 <Büfe> & 🎬\u0000\u0007\ud83c ')).toBe('=1+1 <Büfe> & 🎬');
  expect(requiredText(40).safeParse(' \u0000 ').error.issues[0].message).toBe('required');
});

test("a file's name holds no folder, no control character, and nothing that turns its end around", () => {
  expect(fileStem(['../a\\b', 'Büfe\u007f\u0085\u202efdp.exe', '<>'])).toBe('.. a b - Büfe fdp.exe');
});
