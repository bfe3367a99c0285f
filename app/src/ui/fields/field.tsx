import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useStrings, useWording } from '../../core/i18n';
import { Icon, type Glyph } from '../icon';
import { Row, Stack } from '../layout';
import { strings } from '../strings';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { SIZE } from '../tokens';

export interface FieldNotes {
  label: string;
  /** Only spoken, where the title above a list already says what its rows are. */
  labelHidden?: boolean;
  optional?: boolean;
  hint?: string;
  /** A sentence that highlights the field without refusing it: an unsure reading, an odd VAT rate. */
  warning?: string;
  /** A code, which the field words. */
  error?: string;
}

export interface Focusable {
  focus(): void;
}

/** The part of an input that a form focuses when the input is refused. */
export function useFocusTarget<Target extends Focusable>(ref: Ref<Focusable> | undefined) {
  const target = useRef<Target>(null);
  useImperativeHandle(ref, () => ({ focus: () => target.current?.focus() }), []);
  return target;
}

/** What every input takes, and so what a form can bind. */
export interface Controlled<Value> {
  value: Value;
  onChange: (value: NonNullable<Value>) => void;
  disabled?: boolean;
  ref?: Ref<Focusable>;
}

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
}

interface FieldProps extends FieldNotes {
  /** What the input made of the typed text. It stands on the label's line, so nothing jumps while typing. */
  understood?: string;
  noteId?: string;
  children: ReactNode;
}

/** A label above an input, and its error, warning or hint below. */
export function Field({
  label,
  labelHidden,
  optional,
  hint,
  warning,
  error,
  understood,
  noteId,
  children,
}: FieldProps) {
  const t = useStrings(strings);
  const word = useWording();
  const problem = error ? word(error, 'invalid') : warning;
  const tone = error ? 'danger' : 'warning';
  return (
    <Stack style={useFieldStyles().field}>
      {!labelHidden && (
        <Row gap={8} justify="between">
          <Text variant="caption" tone="text">
            {label}
          </Text>
          {understood ? (
            <Text variant="digits" tone="accent" lines={1}>
              {understood}
            </Text>
          ) : (
            optional && <Text variant="caption">{t('optional')}</Text>
          )}
        </Row>
      )}
      {children}
      {problem ? (
        <Row id={noteId} role={error ? 'alert' : undefined} aria-live="polite" gap={4} align="start">
          <Stack padY={2}>
            <Icon icon={error ? CircleAlert : TriangleAlert} size={14} tone={tone} />
          </Stack>
          <Text variant="caption" tone={tone}>
            {problem}
          </Text>
        </Row>
      ) : null}
      {hint && !problem ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZE.control,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  warned: { borderColor: colors.warning, outlineColor: colors.warning, backgroundColor: colors.warningWash },
  refused: { borderColor: colors.danger, outlineColor: colors.danger },
  disabled: { borderColor: colors.line, backgroundColor: colors.ground },
}));
