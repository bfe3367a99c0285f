import { columnLetter, isCategoryField, type CellDump, type Mapping } from '@set-defteri/domain/templates';

/** A mapping from each field to its column or cell: `{"date":"A","amount":"E","total":"E20","startRow":8}`. */
export function flatMapping(mapping: Mapping, dump: CellDump): Record<string, unknown> {
  const { sheet, headerRow, startRow, lastRow } = mapping;
  const columns = Object.entries(mapping.columns);
  const places = [...columns.filter(([, { field }]) => !isCategoryField(field)), ...Object.entries(mapping.cells)];
  const flat: Record<string, unknown> = { sheet, headerRow, startRow, lastRow };
  // Where a field has several places, the first is its main one.
  for (const [place, { field }] of places) flat[field] ??= place;

  const categoryColumns = columns.flatMap(([letter, { categories }]) =>
    categories.map((category) => [category, letter]),
  );
  if (categoryColumns.length > 0) flat.categoryColumns = Object.fromEntries(categoryColumns);

  const cells = dump.sheets.find(({ name }) => name === sheet)?.cells ?? [];
  const computed = cells.filter(({ row, reads }) => row === startRow && reads?.some(({ bottom }) => bottom === row));
  if (computed.length > 0) flat.formulaColumns = computed.map(({ column }) => columnLetter(column));

  const unsure = [...columns, ...Object.entries(mapping.cells)].flatMap(([place, use]) => (use.unsure ? place : []));
  if (mapping.rowsUnsure) unsure.push('lastRow');
  return unsure.length > 0 ? { ...flat, unsure } : flat;
}
