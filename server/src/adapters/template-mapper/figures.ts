import { addressOf, contains, span, type DumpCell, type Position } from '@set-defteri/domain/templates';
import { holdsWords, type SheetView } from './sheet-view';

/** A taller range is a column of lines, and no figure by itself. */
const MAX_FIGURES = 3;

/** A sum's label may stand far to the left of its figure. */
export function figureFor(view: SheetView, label: DumpCell, amountColumn: number | undefined): Position | undefined {
  const { top: row, right } = view.box(label);
  const next = view
    .row(row)
    .find((cell) => cell.column > right && holdsWords(cell) && !cell.formula && cell.text.length > 2);
  const places = span(right + 1, (next?.column ?? view.dump.widths.length + 2) - 1).map((column) => ({ row, column }));
  const isRead = (at: Position) =>
    view.dump.cells.some(({ reads }) =>
      reads?.some((area) => area.bottom - area.top < MAX_FIGURES && contains(area, at)),
    );
  const figures = places.filter((at) => {
    const cell = view.at(row, at.column);
    return (
      view.box(at).left === at.column &&
      (cell?.formula || cell?.number !== undefined || cell?.format === 'decimal' || isRead(at))
    );
  });
  const underAmounts = places.find((at) => at.column === amountColumn && view.box(at).left === at.column);
  if (figures.length > 0) return figures.find((at) => at === underAmounts) ?? figures[0];
  return underAmounts && (view.at(row, underAmounts.column) || !view.at(row, right + 1)) ? underAmounts : undefined;
}

/** What stands beside a label. */
export interface Beside {
  hasFigure(): boolean;
  /** A typed figure that the form subtracts something from, or subtracts. */
  offset(): 'spentFrom' | 'deducted' | undefined;
}

export function besideOf(view: SheetView, label: DumpCell): Beside {
  function figure() {
    const at = figureFor(view, label, undefined);
    const cell = at && view.at(at.row, at.column);
    return cell?.format === 'date' || holdsWords(cell) ? undefined : at;
  }
  return {
    hasFigure: () => figure() !== undefined,
    offset() {
      const at = view.differences.some(({ area }) => area.top === label.row) && figure();
      const difference =
        at && !view.at(at.row, at.column)?.formula && view.differences.find(({ area }) => contains(area, at));
      if (!at || !difference) return undefined;
      return difference.formula.replaceAll('$', '').startsWith(`${addressOf(at)}-`) ? 'spentFrom' : 'deducted';
    },
  };
}
