import { fold } from '@set-defteri/domain/text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../core/i18n';
import { Icon } from '../icon';
import { ListRow } from '../lists/list-row';
import { Sheet } from '../overlays/sheet';
import { strings } from '../strings';
import { Text } from '../text';
import { SIZE } from '../tokens';
import { Touchable } from '../touchable';
import { Chip, choiceError, type ChoiceProps } from './chips';
import { Field, useFieldStyles, useFocusTarget, type Option } from './field';
import { SearchField } from './text-field';

const SEARCH_FROM = 13;

interface OptionSheetProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({ label, options, value, onChange, onClose }: OptionSheetProps<Value>) {
  const t = useStrings(strings);
  const [search, setSearch] = useState('');
  const found = options.filter((option) => fold(option.label).includes(fold(search.trim())));
  return (
    <Sheet
      title={label}
      onClose={onClose}
      toolbar={options.length >= SEARCH_FROM && <SearchField label={t('search')} value={search} onChange={setSearch} />}
    >
      {found.length === 0 && <Text tone="muted">{t('noMatch')}</Text>}
      <View role="radiogroup" aria-label={label} style={{ marginHorizontal: -SIZE.gutter }}>
        {found.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            icon={option.icon}
            title={option.label}
            detail={option.detail}
            strong={option.value === value}
            trailing={option.value === value && <Icon icon={Check} tone="accent" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export interface SelectProps<Value> extends ChoiceProps<Value> {
  placeholder?: string;
}

/** One of many, picked in a sheet. A long list can be searched. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ref,
  ...notes
}: SelectProps<Value>) {
  const t = useStrings(strings);
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const box = useFocusTarget<View>(ref);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  return (
    <Field {...notes} error={choiceError(notes.error, value)}>
      <Touchable
        ref={box}
        aria-label={[notes.label, shown].join(': ')}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, { paddingRight: 12 }, !!notes.warning && styles.warned, !!notes.error && styles.refused]}
      >
        {chosen?.icon && <Icon icon={chosen.icon} tone="muted" />}
        <Text tone={chosen ? 'text' : 'muted'} lines={2} grow>
          {shown}
        </Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Touchable>
      {open && <OptionSheet label={notes.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />}
    </Field>
  );
}

interface FilterChipProps<Value> {
  label: string;
  /** The choice that lifts the filter, such as "All categories". */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A select in a chip's shape, for the filters above a list. */
export function FilterChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        aria-label={[label, chosen?.label ?? allLabel].join(': ')}
        selected={chosen !== undefined}
        endIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          {...{ label, value, onChange }}
          options={[{ value: undefined, label: allLabel }, ...options]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
