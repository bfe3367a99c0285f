import { signed } from '@set-defteri/domain/books';
import { sumOf, ZERO } from '@set-defteri/domain/money';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useCommands, useToday } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { Button, Money, orThrow, Panes, Row, Text, useFeedback, useWide } from '../../../ui';
import { expenseSchema, valuesOf } from '../../expenses/form/values';
import type { Draft } from '../drafts/draft';
import { startOf } from './start';
import { strings } from './strings';

interface ConfirmSureProps {
  drafts: Draft[];
  /** The server has yet to say whether any is a duplicate. */
  checking: boolean;
  onDone: () => void;
}

/** Saves each draft just as its form would if nothing were touched. */
export function ConfirmSure({ drafts, checking, onDone }: ConfirmSureProps) {
  const t = useStrings(strings);
  const { project, me, books, complete } = useOpenProject();
  const { run } = useCommands(project.id);
  const { toast } = useFeedback();
  const wide = useWide();
  const setting = { books, today: useToday(), language: useLanguage() };
  const count = drafts.length;
  const total = sumOf(drafts, (draft) =>
    draft.state === 'ready' ? signed(draft.reading, draft.reading.amount ?? ZERO) : ZERO,
  );

  async function confirm(draft: Draft) {
    const { data, error } = expenseSchema(setting).safeParse(valuesOf(startOf(draft, project.currency), me, setting));
    if (error) return { ok: false, code: error.issues[0]?.message };
    return run({ type: 'expense.save', expenseId: draft.id, baseRevision: null, asDraft: false, ...data });
  }

  async function confirmAll() {
    const outcomes = [];
    for (const draft of drafts) outcomes.push(await confirm(draft));
    outcomes.forEach(orThrow);
    toast(t('confirmedMany', { count }));
    onDone();
  }

  return (
    <Panes gap={8} align="center">
      <Row gap={12}>
        <Text variant="caption" grow={!wide}>
          {t('sureTotal')}
        </Text>
        <Money amount={total} />
      </Row>
      <Button
        kind="primary"
        icon={CheckCheck}
        label={t('confirmSure', { count })}
        // Which advance pays is known only once all the books are here.
        disabled={checking || !complete}
        onPress={confirmAll}
      />
    </Panes>
  );
}
