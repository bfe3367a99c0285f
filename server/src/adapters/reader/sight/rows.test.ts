import fc from 'fast-check';
import { expect, test } from 'vitest';
import { turn } from './frame';
import { rowsOf } from './rows';

test('a label stays with its figure however the paper is turned and twisted', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -10, max: 10 }), (degrees, twist) => {
      const direction = (degrees * Math.PI) / 180;
      // At the foot of the paper, a row's two ends lie more than a row apart.
      const printed = Array.from({ length: 12 }, (_, row) =>
        [-200, 200].map((x) => {
          const slope = (twist * row) / 1000;
          return {
            ...turn({ x, y: 32 * row + slope * x }, direction),
            width: 120,
            height: 30,
            angle: direction + Math.atan(slope),
            sag: 0,
          };
        }),
      );
      const rows = rowsOf({ frames: printed.flat().toReversed(), direction });
      expect(rows.map((row) => row.map(({ frame }) => frame))).toEqual(printed);
    }),
    { seed: 4 },
  );
});
