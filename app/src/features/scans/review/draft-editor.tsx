import type { Paper } from '@set-defteri/domain/duplicates';
import { unsureFields } from '@set-defteri/domain/scans';
import Trash from 'lucide-react-native/icons/trash';
import { useStrings } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { Button, IconButton, Stack, SubmitButton, useWide } from '../../../ui';
import { DuplicateWarning } from '../../duplicates/duplicate-warning';
import { ExpenseInputs, SaveButtons, useExpenseForm, useSaveExpense } from '../../expenses/form';
import { ReceiptScreen } from '../../expenses/receipt/receipt-screen';
import { ArchivedBanner } from '../../projects/archived-banner';
import { DraftPicture } from '../draft-picture';
import type { Draft } from '../drafts/draft';
import { DraftNotice } from './draft-notice';
import { startOf } from './start';
import { strings } from './strings';
import { useDiscard } from './use-discard';

interface DraftEditorProps {
  draft: Draft;
  batch: Draft[];
  /** Those of all the drafts, any of which may be this one's twin. */
  papers: Paper[];
  onDone: () => void;
}

/** The fields can be typed in at any time: a reading that comes later fills only the untouched ones. */
export function DraftEditor({ draft, batch, papers, onDone }: DraftEditorProps) {
  const t = useStrings(strings);
  const wide = useWide();
  const today = useToday();
  const { project } = useOpenProject();
  const save = useSaveExpense();
  const discard = useDiscard();
  const form = useExpenseForm({
    start: startOf(draft, project.currency),
    onSave: (entered) =>
      save({ type: 'expense.save', expenseId: draft.id, baseRevision: null, ...entered }).then(onDone),
  });

  const unsure = draft.state === 'ready' ? unsureFields(draft.reading, project.currency, today) : [];
  const place = { number: batch.indexOf(draft) + 1, total: batch.length, project: project.name };

  return (
    <ReceiptScreen
      title={t('title')}
      subtitle={place.number > 0 && place.total > 1 ? t('place', place) : project.name}
      picture={<DraftPicture draft={draft} />}
      unsaved={form.unsaved}
      actions={<IconButton icon={Trash} label={t('discard')} onPress={() => discard(draft).then(onDone)} />}
      footer={
        <>
          <DuplicateWarning form={form} expenseId={draft.id} drafts={papers} />
          {form.unsaved ? (
            <SaveButtons form={form} label={t('confirm')} />
          ) : (
            <SubmitButton
              form={form}
              label={t('confirm')}
              beside={<Button kind="quiet" label={t('later')} onPress={onDone} />}
            />
          )}
        </>
      }
    >
      <ArchivedBanner />
      <Stack gap={12}>
        {!wide && <DraftPicture draft={draft} height={220} />}
        <DraftNotice draft={draft} unsure={unsure} onType={() => form.setFocus('amount')} />
        <ExpenseInputs form={form} isNew unsure={unsure} />
      </Stack>
    </ReceiptScreen>
  );
}
