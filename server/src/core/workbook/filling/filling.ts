import type { Day } from '@set-defteri/domain/calendar';
import type { Kurus } from '@set-defteri/domain/money';
import type { FieldValue, LineColumn, Mapping, Position, ValueKind } from '@set-defteri/domain/templates';

/** A cell outside the lines, at its place on the blank form. */
export interface SingleCell extends Position {
  sheet: string;
  kind: ValueKind;
  value: FieldValue;
  /** Where the form computes the cell: leave it be, make it give the value, or fail unless it does. */
  ownFormula: 'keep' | 'correct' | 'verify';
}

/** What to write onto a form, and where. */
export interface Filling<Line> extends Pick<Mapping, 'sheet' | 'headerRow' | 'startRow' | 'lastRow'> {
  lines: Line[];
  columns: LineColumn<Line>[];
  cells: SingleCell[];
  /** What the books say that these columns must add up to. */
  ledger: { columns: number[]; total: Kurus };
  today: Day;
}
