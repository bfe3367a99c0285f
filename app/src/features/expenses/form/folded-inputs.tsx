import { nameIn } from '@set-defteri/domain/projects';
import { DocumentKind, DocumentType, isValidTaxId } from '@set-defteri/domain/tax';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import { useFormState, useWatch } from 'react-hook-form';
import { useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Fold, FormSegmented, FormSelect, FormText, Group } from '../../../ui';
import { fieldNames } from '../field-names';
import { itemOptions } from '../options';
import { strings } from './strings';
import type { ExpenseForm } from './use-expense-form';

const SHORTEST_TAX_ID = 10;

const summaryOf = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

function DocumentFold({ form }: { form: ExpenseForm }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const { errors } = useFormState({ control: form.control });
  const [kind, documentType, number, taxId, ettn] = useWatch({
    control: form.control,
    name: ['kind', 'documentType', 'documentNumber', 'sellerTaxId', 'ettn'],
  });
  const isOddTaxId = taxId.length >= SHORTEST_TAX_ID && !isValidTaxId(taxId.trim());
  return (
    <Fold
      icon={FileText}
      title={t('document')}
      detail={summaryOf([name(kind), name(`document-${documentType}`), number])}
      forceOpen={Boolean(errors.documentNumber ?? errors.sellerTaxId ?? errors.ettn)}
    >
      <FormSegmented
        form={form}
        name="kind"
        label={name('kind')}
        options={DocumentKind.options.map((value) => ({ value, label: name(value) }))}
      />
      <FormSegmented
        form={form}
        name="documentType"
        label={name('documentType')}
        options={DocumentType.options.map((value) => ({ value, label: name(`document-${value}`) }))}
      />
      <FormText form={form} name="documentNumber" label={name('documentNumber')} autoCorrect={false} optional />
      <FormText
        form={form}
        name="sellerTaxId"
        kind="digits"
        label={name('sellerTaxId')}
        warning={isOddTaxId ? t('oddTaxId') : undefined}
        optional
      />
      {(documentType === 'invoice' || ettn !== '') && (
        <FormText form={form} name="ettn" label={name('ettn')} autoCapitalize="none" autoCorrect={false} optional />
      )}
    </Fold>
  );
}

/** What most expenses leave alone. Each fold says what it holds, so that a remembered choice is never a hidden one. */
export function FoldedInputs({ form }: { form: ExpenseForm }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const { project } = useOpenProject();
  const { errors } = useFormState({ control: form.control });
  const [episodeId, departmentId] = useWatch({ control: form.control, name: ['episodeId', 'departmentId'] });
  const lists = [
    { field: 'episodeId' as const, chosenId: episodeId, items: project.episodes },
    { field: 'departmentId' as const, chosenId: departmentId, items: project.departments },
  ]
    .map((list) => ({ ...list, items: list.items.filter(({ id, retired }) => !retired || id === list.chosenId) }))
    .filter(({ items, chosenId }) => items.length > 0 || chosenId);
  const [first, second] = lists;

  return (
    <Group>
      {first && (
        <Fold
          icon={Film}
          title={second ? t('filing') : name(first.field)}
          detail={summaryOf(lists.map(({ items, chosenId }) => nameIn(items, chosenId))) || t('notChosen')}
          forceOpen={Boolean(errors.episodeId ?? errors.departmentId)}
        >
          {lists.map(({ field, items }) => (
            <FormSelect
              key={field}
              form={form}
              name={field}
              label={name(field)}
              options={[{ value: '', label: t('notChosen') }, ...itemOptions(items)]}
            />
          ))}
        </Fold>
      )}
      <DocumentFold form={form} />
    </Group>
  );
}
