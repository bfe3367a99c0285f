import { fold } from '@set-defteri/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useStrings } from '../../../core/i18n';
import { useServices } from '../../../core/services';
import { Chip, ChipRow, Fold, FormText, IconButton, Stack, type Glyph } from '../../../ui';
import { strings } from './strings';
import { named, type ProjectForm } from './values';

interface ListFoldProps {
  form: ProjectForm;
  list: 'customCategories' | 'episodes' | 'departments';
  icon: Glyph;
  /** Names that one tap adds, given those already there. */
  suggest?: (names: string[]) => string[];
  onAdd?: (id: string) => void;
}

/** One of the project's lists. Renaming a row keeps its id, and so its expenses. */
export function ListFold({ form, list, icon, suggest, onAdd }: ListFoldProps) {
  const t = useStrings(strings);
  const { newId } = useServices();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const { errors } = useFormState({ control, name: list });
  const items = useWatch({ control, name: list });
  const names = named(items).map(({ name }) => name);
  const suggestions = suggest?.(names).filter((suggestion) => !names.map(fold).includes(fold(suggestion)));

  function add(name: string) {
    const id = newId();
    onAdd?.(id);
    append({ id, name, retired: false }, { shouldFocus: name === '' });
  }

  return (
    <Fold icon={icon} title={t(list)} detail={names.join(', ') || t(`${list}Hint`)} forceOpen={list in errors}>
      {fields.length > 0 && (
        <Stack gap={8}>
          {fields.map((field, index) => (
            <FormText
              key={field.id}
              form={form}
              name={`${list}.${index}.name`}
              label={t(`${list}Item`, { number: index + 1 })}
              labelHidden
              onSubmitEditing={undefined}
              trailing={
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('remove', { name: items[index]?.name ?? '' })}
                  onPress={() => remove(index)}
                />
              }
            />
          ))}
        </Stack>
      )}
      <ChipRow>
        {suggestions?.map((name) => (
          <Chip key={name} icon={Plus} label={name} onPress={() => add(name)} />
        ))}
        <Chip icon={Plus} label={t(`${list}Add`)} onPress={() => add('')} />
      </ChipRow>
    </Fold>
  );
}
