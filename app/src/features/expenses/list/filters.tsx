import { ExpenseStatus, isOwner, type ListItem } from '@set-defteri/domain/books';
import { UNFILED, type ExpenseFilter } from '@set-defteri/domain/expenses';
import { offeredCategories } from '@set-defteri/domain/projects';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useOpenProject, useShortcuts } from '../../../core/shell';
import { Chip, ChipRow, FilterChip, SearchField, Stack, useWide, type Focusable } from '../../../ui';
import { statusStrings } from '../expense-tag';
import { fieldNames } from '../field-names';
import { filterNames, useRateName } from '../filter-names';
import { categoryOptions, itemOptions, spenderOptions } from '../options';
import { PeriodChip } from './period-chip';
import { strings } from './strings';

function useChoices() {
  const statusName = useStrings(statusStrings);
  const filterName = useStrings(filterNames);
  const language = useLanguage();
  const { project, books, me } = useOpenProject();
  return useMemo(() => {
    // Retired items too, since old expenses still name them.
    const categories = [...offeredCategories(project), ...project.customCategories.map(({ id }) => id)];
    const statuses = ExpenseStatus.options.map((value) => ({ value, label: statusName(value) }));
    const counted = { value: 'counted', label: filterName('counted') };
    const orNone = (items: ListItem[], label: string) =>
      items.length > 0 ? [...itemOptions(items), { value: UNFILED, label }] : [];
    const choices = [
      { field: 'status', all: 'allStatuses', options: [counted].concat(statuses) },
      { field: 'membershipId', all: 'everyone', options: isOwner(me) ? spenderOptions(books) : [] },
      { field: 'category', all: 'allCategories', options: categoryOptions(project, categories, language) },
      { field: 'episodeId', all: 'allEpisodes', options: orNone(project.episodes, filterName('noEpisode')) },
      {
        field: 'departmentId',
        all: 'allDepartments',
        options: orNone(project.departments, filterName('noDepartment')),
      },
    ] as const;
    return choices.filter(({ options }) => options.length > 0);
  }, [project, books, me, language, statusName, filterName]);
}

interface FiltersProps {
  filter: ExpenseFilter;
  onChange: (change: ExpenseFilter) => void;
  /** Absent while nothing is filtered. */
  onClear?: () => void;
}

export function Filters({ filter, onChange, onClear }: FiltersProps) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const rateName = useRateName();
  const wide = useWide();
  const searchField = useRef<Focusable>(null);
  useShortcuts({ '/': () => searchField.current?.focus() });

  const chips = useChoices().map(({ field, all, options }) => ({
    isSet: filter[field] !== undefined,
    chip: (
      <FilterChip<string>
        key={field}
        label={name(field)}
        allLabel={t(all)}
        options={options}
        value={filter[field]}
        onChange={(value) => onChange({ [field]: value })}
      />
    ),
  }));
  const period = {
    isSet: (filter.from ?? filter.to) !== undefined,
    chip: <PeriodChip key="period" from={filter.from} to={filter.to} onChange={onChange} />,
  };

  return (
    <Stack gap={8} style={wide && styles.oneLine}>
      <Stack style={wide && styles.search}>
        <SearchField
          ref={searchField}
          label={t('search')}
          value={filter.search ?? ''}
          onChange={(search) => onChange({ search })}
        />
      </Stack>
      <Stack style={styles.chips}>
        <ChipRow scroll>
          {/* Those in force come first, so that none hides beyond a phone's edge. */}
          {filter.vatRate && (
            <Chip
              selected
              label={rateName(filter.vatRate)}
              endIcon={X}
              onPress={() => onChange({ vatRate: undefined })}
            />
          )}
          {[period, ...chips].sort((a, b) => Number(b.isSet) - Number(a.isSet)).map(({ chip }) => chip)}
          {onClear && <Chip icon={X} label={t('clear')} onPress={onClear} />}
        </ChipRow>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 280 },
  chips: { maxWidth: '100%' },
});
