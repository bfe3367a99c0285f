import { withLastRow, withStartRow, type MappedTemplate } from '@set-defteri/domain/reports';
import { blankMapping, columnNumber, type Mapping } from '@set-defteri/domain/templates';
import { useState } from 'react';
import { useLanguage } from '../../../core/i18n';

export type RowEnd = 'start' | 'last';

/** The place whose choices are open. */
export type Target =
  | { kind: 'column' | 'categories'; column: number }
  | { kind: 'cell'; address: string }
  | { kind: 'row'; row: number };

/** A mapping as it is being corrected. Each sheet keeps its own, so looking at another loses nothing. */
export function useDraft({ mapping: saved, sheetNames }: MappedTemplate) {
  const language = useLanguage();
  const [sheet, setSheet] = useState(saved?.sheet ?? sheetNames[0] ?? '');
  const [edits, setEdits] = useState<Mapping[]>([]);
  const [asked, pick] = useState<RowEnd | null>(null);
  const [target, open] = useState<Target | null>(null);

  const known = [...edits, saved].find((mapping) => mapping?.sheet === sheet);
  const mapping = known ?? blankMapping(sheet, language);
  const change = (next: Mapping) => setEdits([next, ...edits.filter((edit) => edit.sheet !== sheet)]);

  function setRow(end: RowEnd, row: number | null) {
    change(end === 'start' && row ? withStartRow(mapping, row) : withLastRow(mapping, row));
    // Mapping by hand asks for both ends in turn.
    pick(known ? null : 'last');
  }

  function openNextDoubt() {
    const [letter, address] = [mapping.columns, mapping.cells].map((uses) =>
      Object.keys(uses).find((place) => uses[place]?.unsure),
    );
    if (mapping.rowsUnsure) pick('start');
    else if (letter) open({ kind: 'column', column: columnNumber(letter) });
    else if (address) open({ kind: 'cell', address });
  }

  return {
    mapping,
    /** Nothing has been said of this sheet yet, so its rows are not to be marked. */
    isBlank: !known,
    foundNothing: !saved && edits.length === 0,
    /** The end of the line rows that the next tap on the form sets. */
    picking: known ? asked : ('start' as const),
    unsaved: edits.length > 0,
    target,
    change,
    open,
    openNextDoubt,
    pick,
    setRow,
    setSheet,
  };
}

export type Draft = ReturnType<typeof useDraft>;
