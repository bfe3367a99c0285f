import type { ComponentType, ReactNode } from 'react';
import { useController, useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import { useWording } from '../../core/i18n';
import { Banner } from '../banner';
import { Button, type ButtonProps } from '../button';
import { ChoiceChips } from '../fields/chips';
import { DateField } from '../fields/date-field';
import { MoneyField } from '../fields/money-field';
import { Segmented } from '../fields/segmented';
import { Select } from '../fields/select';
import { TextField } from '../fields/text-field';
import { Switch } from '../fields/toggles';
import { Columns, Stack } from '../layout';
import { useWide } from '../theme';
import { SIZE } from '../tokens';
import type { Form } from './use-form';

interface InputProps {
  onChange: (value: never) => void;
  error?: string;
  multiline?: boolean;
}

type BoundProps<Props extends InputProps, Values extends FieldValues, Parsed> = Omit<Props, 'value' | 'onChange'> & {
  form: Form<Values, Parsed>;
  name: FieldPath<Values>;
  /** The field that Enter moves to. Without one, Enter submits. */
  next?: FieldPath<Values>;
  /** Called once the form has the new value. */
  onChange?: Props['onChange'];
};

/** Ties an input to one field of a form: its value, its worded error, its focus, and Enter to submit. */
function bound<Props extends InputProps>(Input: ComponentType<Props>) {
  return function BoundInput<Values extends FieldValues, Parsed>({
    form,
    name,
    next,
    onChange,
    ...rest
  }: BoundProps<Props, Values, Parsed>) {
    const { field, fieldState } = useController({ control: form.control, name });
    const given = rest as unknown as Props;
    return (
      <Input
        onSubmitEditing={given.multiline ? undefined : () => void form.submit()}
        {...(next && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) })}
        onBlur={field.onBlur}
        {...given}
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message ?? given.error}
        onChange={(value: never) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    );
  };
}

export const FormText = bound(TextField);
export const FormMoney = bound(MoneyField);
export const FormDate = bound(DateField);
export const FormSelect = bound(Select<string>);
export const FormChips = bound(ChoiceChips<string>);
export const FormSegmented = bound(Segmented<string>);
export const FormSwitch = bound(Switch);

interface SubmitButtonProps<Values extends FieldValues, Parsed> extends Omit<ButtonProps, 'onPress'> {
  form: Form<Values, Parsed>;
  /** A second button, before this one on the same line. */
  beside?: ReactNode;
}

/** The form's main button, under the reason why its last try failed. */
export function SubmitButton<Values extends FieldValues, Parsed>({
  form,
  beside,
  ...button
}: SubmitButtonProps<Values, Parsed>) {
  const word = useWording();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Stack gap={12} width="100%" style={useWide() && { maxWidth: SIZE.form, alignSelf: 'flex-end' }}>
      {errors.root?.message ? <Banner tone="danger" message={word(errors.root.message)} /> : null}
      <Columns gap={8} align="center">
        {beside}
        <Button kind="primary" busy={isSubmitting} onPress={form.submit} {...button} />
      </Columns>
    </Stack>
  );
}
