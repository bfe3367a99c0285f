import { countsAsSpent } from '@set-defteri/domain/books';
import type { Day } from '@set-defteri/domain/calendar';
import { categoryLabel } from '@set-defteri/domain/projects';
import {
  addressOf,
  CELL_FIELDS,
  cellValues,
  LINE_FIELDS,
  lineColumns,
  reportLines,
  valueText,
  type ColumnUse,
  type FieldValue,
  type Mapping,
  type ValueKind,
} from '@set-defteri/domain/templates';
import type { Language } from '@set-defteri/domain/text';
import { useCallback } from 'react';
import { useLanguage } from '../../../core/i18n';
import type { ProjectView } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { OPEN_LINES } from './sheet-layout';

/** What is drawn over the form's own cells, by address. */
export type Overlay = Map<string, { text: string; isFigure?: boolean; unsure?: boolean }>;

export const fieldOverlay = ({ cells }: Mapping, language: Language): Overlay =>
  new Map(
    Object.entries(cells).map(([address, { field, unsure }]) => [
      address,
      { text: CELL_FIELDS[field][language], unsure },
    ]),
  );

/** The project's latest expenses, by the same rules that the writer fills the form with. */
export function previewOverlay(mapping: Mapping, { books, expenses }: ProjectView, today: Day) {
  const { language, startRow, lastRow } = mapping;
  const room = Math.min(OPEN_LINES, (lastRow ?? Infinity) - startRow + 1);
  const lines = reportLines(books, expenses().filter(countsAsSpent).slice(0, Math.max(0, room)), language);
  const overlay: Overlay = new Map();
  const write = (address: string, kind: ValueKind, value: FieldValue) =>
    overlay.set(address, { text: valueText(kind, value, language), isFigure: kind !== 'text' });

  for (const { column, kind, value } of lineColumns(mapping)) {
    lines.forEach((line, index) => write(addressOf({ row: startRow + index, column }), kind, value(line)));
  }
  const values = cellValues(books, lines, language, today);
  for (const [address, { field }] of Object.entries(mapping.cells))
    write(address, CELL_FIELDS[field].kind, values[field]);
  return { overlay, lineCount: lines.length };
}

/** A category column goes by its categories. */
export function useColumnName(): (use: ColumnUse) => string {
  const language = useLanguage();
  const { project } = useOpenProject();
  return useCallback(
    ({ field, categories }) =>
      categories.map((key) => categoryLabel(project, key, language)).join(', ') || LINE_FIELDS[field][language],
    [project, language],
  );
}
