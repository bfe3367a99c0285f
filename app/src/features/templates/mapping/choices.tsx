import { withCell, withColumn } from '@set-defteri/domain/reports';
import { categoryLabel, offeredCategories } from '@set-defteri/domain/projects';
import {
  CELL_FIELDS,
  CellField,
  columnLetter,
  isCategoryField,
  LINE_FIELDS,
  LineField,
  type ColumnUse,
} from '@set-defteri/domain/templates';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Button, Checkbox, OptionSheet, Sheet, Stack } from '../../../ui';
import type { SheetLayout } from './sheet-layout';
import { strings } from './strings';
import type { Draft, RowEnd } from './use-draft';

/** The lists are long, so agreeing with a guess should take no scrolling. */
const ledBy = <Field,>(chosen: Field | undefined, fields: Field[]) =>
  chosen ? [...new Set([chosen, ...fields])] : fields;

function CategoriesSheet({ draft, letter, use }: { draft: Draft; letter: string; use: ColumnUse }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { project } = useOpenProject();
  const { field, categories } = use;
  const onClose = () => draft.open(null);
  function tick(key: string, ticked: boolean) {
    const others = categories.filter((other) => other !== key);
    draft.change(withColumn(draft.mapping, letter, field, ticked ? [...others, key] : others));
  }
  return (
    <Sheet
      title={t('categories')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('done')} onPress={onClose} />}
    >
      <Stack>
        {[...new Set([...offeredCategories(project), ...categories])].map((key) => (
          <Checkbox
            key={key}
            label={categoryLabel(project, key, language)}
            hint={key === 'other' ? t('otherHint') : undefined}
            value={categories.includes(key)}
            onChange={(ticked) => tick(key, ticked)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

/** The sheet of choices for the column, cell or row that was tapped. */
export function Choices({ draft, layout }: { draft: Draft; layout: SheetLayout }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { target, mapping, change, open } = draft;
  const onClose = () => open(null);
  const nothing = { value: null, label: t('leave') };
  if (!target) return null;

  if (target.kind === 'row') {
    const ends = [
      { value: 'start', label: t('makeStart'), row: mapping.startRow },
      { value: 'last', label: t('makeLast'), row: mapping.lastRow },
    ] satisfies { value: RowEnd; label: string; row: number | null }[];
    return (
      <OptionSheet
        label={t('row', target)}
        options={ends}
        value={ends.find(({ row }) => row === target.row)?.value}
        onChange={(end) => draft.setRow(end, target.row)}
        onClose={onClose}
      />
    );
  }

  if (target.kind === 'cell') {
    const chosen = mapping.cells[target.address]?.field;
    return (
      <OptionSheet<CellField | null>
        label={[t('cell', target), layout.labelOf(mapping, target.address)].filter(Boolean).join(': ')}
        options={[
          nothing,
          ...ledBy(chosen, CellField.options).map((value) => ({ value, label: CELL_FIELDS[value][language] })),
        ]}
        value={chosen ?? null}
        onChange={(field) => change(withCell(mapping, target.address, field))}
        onClose={onClose}
      />
    );
  }

  const { kind, column } = target;
  const letter = columnLetter(column);
  const use = mapping.columns[letter];
  if (kind === 'categories') return use && <CategoriesSheet {...{ draft, letter, use }} />;

  function choose(field: LineField | null) {
    const byCategory = field !== null && isCategoryField(field);
    change(withColumn(mapping, letter, field, byCategory ? use?.categories : []));
    if (byCategory) open({ kind: 'categories', column });
  }
  return (
    <OptionSheet<LineField | null>
      label={[t('column', { letter }), layout.titleOf(mapping, column)].filter(Boolean).join(': ')}
      options={[
        nothing,
        ...ledBy(use?.field, LineField.options).map((value) => ({ value, label: LINE_FIELDS[value][language] })),
      ]}
      value={use?.field ?? null}
      onChange={choose}
      onClose={onClose}
    />
  );
}
