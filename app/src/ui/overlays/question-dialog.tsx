import { useRef, useState } from 'react';
import { useStrings } from '../../core/i18n';
import { Button } from '../button';
import { Chip, ChipRow } from '../fields/chips';
import type { Focusable } from '../fields/field';
import { TextField } from '../fields/text-field';
import { Columns } from '../layout';
import { strings } from '../strings';
import { Text } from '../text';
import { useWide } from '../theme';
import type { OpenQuestion } from './feedback';
import { Panel } from './panel';

const MAX_REASON_LENGTH = 500;

export function QuestionDialog({ question }: { question: OpenQuestion }) {
  const { title, message, action, cancel, danger, wantsReason, label, optional, suggestions, answer } = question;
  const t = useStrings(strings);
  const wide = useWide();
  const field = useRef<Focusable>(null);
  const [reason, setReason] = useState(question.likely ?? '');
  const [tried, setTried] = useState(false);
  const missing = wantsReason && !optional && reason.trim() === '';
  const goAhead = () => (missing ? setTried(true) : answer(reason.trim()));
  const backOut = () => answer(null);

  function suggest(suggestion: string) {
    setReason(suggestion);
    // At a desk, Enter then goes ahead.
    if (wide) field.current?.focus();
  }

  return (
    <Panel
      title={title}
      onClose={backOut}
      footer={
        <Columns gap={8} align="center">
          <Button label={cancel ?? t('cancel')} onPress={backOut} />
          <Button kind={danger ? 'danger' : 'primary'} label={action} onPress={goAhead} />
        </Columns>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
      {wantsReason && (
        <TextField
          ref={field}
          autoFocus
          selectTextOnFocus={reason === question.likely}
          label={label ?? t('reason')}
          optional={optional}
          maxLength={MAX_REASON_LENGTH}
          value={reason}
          onChange={setReason}
          onSubmitEditing={goAhead}
          error={tried && missing ? 'required' : undefined}
        />
      )}
      {suggestions && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => suggest(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Panel>
  );
}
