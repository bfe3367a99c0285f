import type { FieldValues } from 'react-hook-form';
import type { PanelProps } from '../overlays/panel';
import { Sheet } from '../overlays/sheet';
import { SubmitButton } from './bound-fields';
import type { Form } from './use-form';

interface FormSheetProps<Values extends FieldValues, Parsed> extends Omit<PanelProps, 'footer'> {
  form: Form<Values, Parsed>;
  /** The label of the button that submits. */
  action: string;
}

/** A short form in a sheet, which asks before losing what was typed. */
export function FormSheet<Values extends FieldValues, Parsed>({
  form,
  action,
  ...sheet
}: FormSheetProps<Values, Parsed>) {
  return <Sheet unsaved={form.unsaved} footer={<SubmitButton form={form} label={action} />} {...sheet} />;
}
