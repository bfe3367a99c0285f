import { CELL_FIELDS, columnLetter, positionOf } from '@set-defteri/domain/templates';
import { Language } from '@set-defteri/domain/text';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import { ScrollView } from 'react-native';
import { useLanguage, useStrings } from '../../../core/i18n';
import { Group, ListRow, Section, Segmented, Stack, Tag, Text, type ListRowProps } from '../../../ui';
import { useColumnName } from './overlay';
import type { SheetLayout } from './sheet-layout';
import { strings } from './strings';
import type { Draft } from './use-draft';

const NO_PLACE = '–';

interface PlaceProps extends Pick<ListRowProps, 'title' | 'detail' | 'onPress'> {
  /** A row's number, a column's letter or a cell's address. */
  place: string | number;
  /** Absent where nothing is written there. */
  use?: { unsure: boolean };
}

function PlaceRow({ place, use, ...row }: PlaceProps) {
  const t = useStrings(strings);
  const leading = (
    <Text variant="digits" tone={use ? 'accent' : 'muted'} style={{ minWidth: 28, flexShrink: 0 }}>
      {place}
    </Text>
  );
  return (
    <ListRow leading={leading} chevron {...row}>
      {!use && <Text variant="caption">{t('unmapped')}</Text>}
      {use?.unsure && <Tag tone="warning" icon={CircleQuestion} label={t('unsure')} />}
    </ListRow>
  );
}

/** The whole mapping as a list, where nothing hides beyond a phone's edge. */
export function FieldList({ draft, layout }: { draft: Draft; layout: SheetLayout }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const nameOf = useColumnName();
  const { mapping, open, pick, change } = draft;
  const { startRow, lastRow, rowsUnsure } = mapping;
  const cells = Object.entries(mapping.cells).sort(([a], [b]) => positionOf(a).row - positionOf(b).row);
  const columns = layout.columnsOf(mapping);

  return (
    <ScrollView>
      <Stack gap={24} pad={16} style={{ paddingTop: 0 }}>
        <Section title={t('rows')}>
          <Group>
            <PlaceRow
              place={startRow}
              use={{ unsure: rowsUnsure }}
              title={t('startRow')}
              onPress={() => pick('start')}
            />
            <PlaceRow
              place={lastRow ?? NO_PLACE}
              use={{ unsure: false }}
              title={t('lastRow')}
              detail={lastRow ? undefined : t('openList')}
              onPress={() => pick('last')}
            />
          </Group>
        </Section>
        {columns.length > 0 && (
          <Section title={t('columns')}>
            <Group>
              {columns.map((column) => {
                const use = mapping.columns[columnLetter(column)];
                const ownTitle = layout.titleOf(mapping, column);
                return (
                  <PlaceRow
                    key={column}
                    place={columnLetter(column)}
                    use={use}
                    title={use ? nameOf(use) : ownTitle}
                    detail={use && ownTitle}
                    onPress={() => open({ kind: 'column', column })}
                  />
                );
              })}
            </Group>
          </Section>
        )}
        <Section title={t('cells')} hint={t('cellsHint')}>
          {cells.length > 0 && (
            <Group>
              {cells.map(([address, use]) => (
                <PlaceRow
                  key={address}
                  place={address}
                  use={use}
                  title={CELL_FIELDS[use.field][language]}
                  detail={layout.labelOf(mapping, address)}
                  onPress={() => open({ kind: 'cell', address })}
                />
              ))}
            </Group>
          )}
        </Section>
        <Segmented
          label={t('language')}
          hint={t('languageHint')}
          options={Language.options.map((value) => ({ value, label: t(value) }))}
          value={mapping.language}
          onChange={(chosen) => chosen && change({ ...mapping, language: chosen })}
        />
      </Stack>
    </ScrollView>
  );
}
