import { zodResolver } from '@hookform/resolvers/zod';
import { Failure } from '@set-defteri/domain/api';
import { useRef } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useFeedback } from '../host';
import { orThrow } from '../use-action';

/** A save on the device is over before the second tap of a double tap lands. */
const DOUBLE_TAP_MS = 800;

interface FormOptions<Values extends FieldValues, Parsed> {
  /** Its messages are codes. */
  schema: z.ZodType<Parsed, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /** A failure that it throws or returns is shown, and nothing typed is lost. */
  onSubmit: (parsed: NoInfer<Parsed>) => unknown;
  /** The field at which a refusal or failure belongs. Any other shows above the submit button. */
  fieldOf?: NoInfer<Record<string, FieldPath<Values>>>;
}

export interface Form<Values extends FieldValues, Parsed = unknown> extends UseFormReturn<Values, unknown, Parsed> {
  submit: () => Promise<void>;
  /** For a second button, such as "Keep as draft". */
  submitWith(onSubmit: (parsed: Parsed) => unknown): Promise<void>;
  /** For the `unsaved` of a screen or a sheet. */
  unsaved: boolean;
}

/** react-hook-form with a zod schema, a submit that runs once at a time, and failures worded where they belong. */
export function useForm<Values extends FieldValues, Parsed>(
  options: FormOptions<Values, Parsed>,
): Form<Values, Parsed> {
  const { schema, defaults, fieldOf = {} } = options;
  const { showFailure } = useFeedback();
  const form = useHookForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues: defaults });
  const submitting = useRef(false);
  const lastSaved = useRef({ values: '', at: 0 });

  function show(error: unknown) {
    const failure = Failure.safeParse(error).data;
    form.setError((failure && fieldOf[failure.code]) ?? 'root', { message: failure?.code }, { shouldFocus: true });
    if (!failure) showFailure(error);
  }

  async function submitWith(onSubmit: (parsed: Parsed) => unknown) {
    const values = JSON.stringify(form.getValues());
    const justSaved = values === lastSaved.current.values && Date.now() - lastSaved.current.at < DOUBLE_TAP_MS;
    if (submitting.current || justSaved) return;
    submitting.current = true;
    try {
      await form.handleSubmit(async (parsed) => {
        orThrow(await onSubmit(parsed));
        lastSaved.current = { values, at: Date.now() };
      })();
    } catch (error) {
      show(error);
    } finally {
      submitting.current = false;
    }
  }

  return { ...form, submitWith, submit: () => submitWith(options.onSubmit), unsaved: form.formState.isDirty };
}
