import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expenseFields, newId, production } from '../../test/production';
import { lira } from '../money';
import { duplicatesIn, findDuplicates } from '.';

const paper = (fields) => ({ id: newId(), ...expenseFields(fields) });
const receipt = { hash: 'a'.repeat(64), mediaType: 'image/jpeg' };
const ettn = 'f47ac10b-58cc-4372-a567-0e02b2c3d479';
const shop = { merchant: 'Kadıköy Büfe' };
const numbered = { sellerTaxId: '4789650926', documentNumber: '0042' };
const elsewhen = { date: '2026-05-01', amount: lira(7) };

test.each([
  ['the same file', { receipt }, { receipt, ...elsewhen }, 'certain'],
  ['the same ETTN in capitals', { ettn }, { ettn: ettn.toUpperCase(), ...elsewhen }, 'certain'],
  ['the same tax id, number and date', numbered, { ...numbered, documentNumber: '42', amount: lira(7) }, 'certain'],
  ['the same number on another day', numbered, { ...numbered, date: '2026-05-01' }, undefined],
  ['the same number from another seller', numbered, { ...numbered, sellerTaxId: '6191851935' }, undefined],
  ['the same shop, day and amount', shop, { merchant: 'KADIKOY  BUFE.' }, 'likely'],
  ['the same shop by its tax id', numbered, { ...shop, sellerTaxId: numbered.sellerTaxId }, 'likely'],
  ['the same purchase with one number missing', { ...shop, ...numbered }, shop, 'likely'],
  ['the same purchase with two numbers', { ...shop, ...numbered }, { ...shop, documentNumber: '43' }, undefined],
  ['a purchase and its refund', shop, { ...shop, kind: 'refund' }, undefined],
  ['another amount', shop, { ...shop, amount: lira(7) }, undefined],
  ['the same day and amount with no shop', {}, {}, undefined],
])('%s', (_, first, second, certainty) => {
  const papers = [paper(first), paper(second)];
  for (const asked of papers) expect(findDuplicates([asked], papers)[0]?.certainty).toBe(certainty);
});

test('twins are flagged across the crew, until one of them is rejected', () => {
  const { books, owner, member } = production();
  const [first, second] = [owner.spends(lira(120), { receipt }), member.spends(lira(120), { receipt })];
  expect(duplicatesIn(books)(first)).toEqual({ of: second, likeness: 'same_file', certainty: 'certain' });

  owner.rejects(second);
  expect(duplicatesIn(books)(first)).toBeUndefined();
});

test('both searches agree with comparing every pair', () => {
  const some = (...values) => fc.constantFrom(...values);
  const anyPaper = fc.record({
    receipt: some(null, null, null, receipt),
    ettn: some('', '', '', ettn),
    sellerTaxId: some('', '4789650926', '6191851935'),
    documentNumber: some('', '1', '2'),
    merchant: some('', 'Büfe', 'Taksi'),
    date: some('2026-05-01', '2026-05-02'),
    amount: some(lira(1), lira(2)),
  });

  function byTheRules(a, b) {
    const same = (field) => Boolean(a[field]) && a[field] === b[field];
    if (same('receipt') || same('ettn') || ['sellerTaxId', 'documentNumber', 'date'].every(same)) return 'certain';
    const numbersDiffer = a.documentNumber && b.documentNumber && !same('documentNumber');
    const alike = (same('sellerTaxId') || same('merchant')) && same('date') && same('amount');
    return alike && !numbersDiffer ? 'likely' : undefined;
  }

  const agrees = fc.property(fc.array(anyPaper.map(paper), { maxLength: 8 }), (papers) => {
    const duplicateOf = duplicatesIn({ expenses: new Map(papers.map((each) => [each.id, each])) });
    for (const asked of papers) {
      const verdicts = papers.filter((other) => other !== asked).map((other) => byTheRules(asked, other));
      const surest = ['certain', 'likely'].find((certainty) => verdicts.includes(certainty));
      expect(duplicateOf(asked)?.certainty).toBe(surest);
      expect(findDuplicates([asked], papers)[0]?.certainty).toBe(surest);
    }
  });
  fc.assert(agrees, { seed: 4, numRuns: 300 });
});
