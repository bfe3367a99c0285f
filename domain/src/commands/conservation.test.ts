import fc from 'fast-check';
import { expect, test } from 'vitest';
import { production } from '../../test/production';
import { actOut, randomMove } from '../../test/random-moves';
import { statementClosedBy } from '../closings';

const total = (amounts) => [...amounts].reduce((sum, amount) => sum + amount, 0);

/** The production's cash box and till slips, kept from the accepted intents alone, with none of the domain's sums. */
function cashier() {
  const [requested, paidOut, prices, spent] = [new Map(), new Map(), new Map(), new Map()];
  const steps = {
    'advance.request': ({ advanceId, amount }) => requested.set(advanceId, amount),
    'advance.send': ({ advanceId }) => paidOut.set(advanceId, requested.get(advanceId)),
    'advance.give': ({ advanceId, amount }) => paidOut.set(advanceId, amount),
    'advance.cancel': ({ advanceId }) => paidOut.delete(advanceId),
    'closing.close': ({ closingId, cashPaidOut, cashReturned }) => paidOut.set(closingId, cashPaidOut - cashReturned),
    'closing.undo': ({ closingId }) => paidOut.delete(closingId),
    'expense.save'({ expenseId, asDraft, fields: { amount, kind, paidFrom } }) {
      prices.set(expenseId, paidFrom === 'company' ? 0 : amount * (kind === 'refund' ? -1 : 1));
      spent.set(expenseId, asDraft ? 0 : prices.get(expenseId));
    },
    'expense.reject': ({ expenseId }) => spent.delete(expenseId),
    'expense.delete': ({ expenseId }) => spent.delete(expenseId),
    'expense.reopen': ({ expenseId }) => spent.set(expenseId, prices.get(expenseId)),
  };
  return {
    note: (intent) => steps[intent.type]?.(intent),
    paidOut: () => total(paidOut.values()),
    spent: () => total(spent.values()),
  };
}

test('whatever the crew does, the cash paid out is what was spent plus what is left to settle', () => {
  const acceptedTypes = new Set();
  const property = fc.property(fc.array(randomMove, { maxLength: 120, size: 'max' }), (moves) => {
    const { books, owner, member, join } = production();
    const people = [owner, member, join('Ayse')];
    const toSettle = () => people.map((person) => person.statement().toSettle);
    const cash = cashier();
    const settled = new Map();

    for (const move of moves) {
      const [actor, intent] = actOut(move, books, people);
      const [before, paidOutBefore] = [toSettle(), cash.paidOut()];
      if (!actor?.tries(intent).ok) continue;
      acceptedTypes.add(intent.type);
      cash.note(intent);
      expect(cash.paidOut()).toBe(cash.spent() + total(toSettle()));

      // A closing moves an amount to settle only by its cash, and what it settled never moves again.
      if (intent.type.startsWith('closing.')) {
        const moved = ({ id }) => (id === intent.membershipId ? cash.paidOut() - paidOutBefore : 0);
        expect(toSettle()).toEqual(people.map((person, index) => before[index] + moved(person)));
      }
      for (const closing of [...books.closings.values()].filter(({ undone }) => !undone)) {
        const figure = statementClosedBy(books, closing).toSettle;
        expect(figure).toBe(settled.get(closing.id) ?? figure);
        settled.set(closing.id, figure);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });

  // All five kinds of command on expenses, ten on advances and two on closings took part, and changes of role.
  expect(acceptedTypes.size).toBe(18);
}, 60_000);
