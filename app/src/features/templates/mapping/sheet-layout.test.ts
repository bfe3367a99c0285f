import { positionOf } from '@set-defteri/domain/templates';
import { layOut } from './sheet-layout';

const at = (address, text, rest = {}) => ({ ...positionOf(address), text, ...rest });
const sheetOf = (cells, merges = []) => ({ cells, merges, widths: [9, 60, 0, 9] });
const widthsOf = (layout) => layout.piecesOf(9).map(({ width }) => width);

test('a column grows until a date fits one line, an empty one stays narrow, and a hidden one stays hidden', () => {
  const dates = ['A9', 'C9'].map((address) => at(address, '14.05.2026', { isFigure: true }));
  expect(widthsOf(layOut(sheetOf([]), dates))).toEqual([84, 48, 48]);
});

test('a title widens its column only where it cannot run on', () => {
  const sheet = sheetOf([at('A1', 'DEPARTMAN')]);
  expect([layOut(sheet), layOut(sheet, [at('B1', 'Sanat')])].map((layout) => widthsOf(layout)[0])).toEqual([48, 77]);
});

test("a cell goes by the form's label beside or above it, and never by another field's sample value", () => {
  const cells = [at('A1', 'Proje'), at('B3', 'Dönem'), at('A4', 'Örnek Kişi')];
  const layout = layOut(sheetOf(cells, [{ top: 1, left: 1, bottom: 1, right: 3 }]));
  const mapping = { cells: { A4: { field: 'member' } } };
  expect(['D1', 'B4', 'D7'].map((address) => layout.labelOf(mapping, address))).toEqual(['Proje', 'Dönem', undefined]);
});
