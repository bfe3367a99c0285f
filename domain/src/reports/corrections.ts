import type { CategoryKey } from '../categories';
import type { CellField, ColumnUse, LineField, Mapping } from '../templates';

// What a person's corrections do to a mapping. Whatever they have touched is no longer unsure.

const mapValues = <Use>(uses: Record<string, Use>, change: (use: Use) => Use): Record<string, Use> =>
  Object.fromEntries(Object.entries(uses).map(([place, use]) => [place, change(use)]));

function placing<Use>(uses: Record<string, Use>, place: string, use: Use | null): Record<string, Use> {
  const { [place]: _, ...others } = uses;
  return use ? { ...others, [place]: use } : others;
}

/** A category has one column, so it leaves the one that had it. With no field, the column stays as the form has it. */
export function withColumn(
  mapping: Mapping,
  letter: string,
  field: LineField | null,
  categories: CategoryKey[] = [],
): Mapping {
  const giveUp = (use: ColumnUse) => ({
    ...use,
    categories: use.categories.filter((key) => !categories.includes(key)),
  });
  // A column that keeps its field also keeps what else the mapper learnt of it.
  const before = mapping.columns[letter];
  const use = field && { ...(before?.field === field && before), field, categories, unsure: false };
  return { ...mapping, columns: placing(mapValues(mapping.columns, giveUp), letter, use) };
}

export const withCell = (mapping: Mapping, address: string, field: CellField | null): Mapping => ({
  ...mapping,
  cells: placing(mapping.cells, address, field && { field, unsure: false }),
});

/** The header stays where it was found, unless it was part of a wrong guess or would now lie among the lines. */
export function withStartRow(mapping: Mapping, startRow: number): Mapping {
  const { headerRow, lastRow, rowsUnsure } = mapping;
  const keepsHeader = headerRow < startRow && (!rowsUnsure || startRow === mapping.startRow);
  return {
    ...mapping,
    startRow,
    headerRow: keepsHeader ? headerRow : Math.max(1, startRow - 1),
    lastRow: lastRow && Math.max(lastRow, startRow),
    rowsUnsure: false,
  };
}

export const withLastRow = (mapping: Mapping, lastRow: number | null): Mapping => ({ ...mapping, lastRow });

export const doubtCount = ({ columns, cells, rowsUnsure }: Mapping): number =>
  [...Object.values(columns), ...Object.values(cells)].filter(({ unsure }) => unsure).length + Number(rowsUnsure);

export const withoutDoubts = (mapping: Mapping): Mapping => ({
  ...mapping,
  rowsUnsure: false,
  columns: mapValues(mapping.columns, (use) => ({ ...use, unsure: false })),
  cells: mapValues(mapping.cells, (use) => ({ ...use, unsure: false })),
});
