import {
  confirmMapping,
  doubtCount,
  getTemplate,
  getTemplateSheet,
  listTemplates,
  type MappedTemplate,
} from '@set-defteri/domain/reports';
import { mappingProblems } from '@set-defteri/domain/templates';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useStrings } from '../../../core/i18n';
import type { Params, Route } from '../../../core/routes';
import { useEndpoint, useEndpointMutation } from '../../../core/services';
import { useNavigation } from '../../../core/shell';
import { Button, ErrorState, LoadingState, Row, Screen, Stack, Tabs, useFeedback, useWide } from '../../../ui';
import { Choices } from './choices';
import { FieldList } from './field-list';
import { FormView } from './form-view';
import { layOut } from './sheet-layout';
import { strings } from './strings';
import { useDraft } from './use-draft';

const FIELDS_WIDTH = 300;

type View = 'form' | 'fields' | 'preview';

function MappingEditor({ params, template }: { params: Params<'template'>; template: MappedTemplate }) {
  const t = useStrings(strings);
  const wide = useWide();
  const { back } = useNavigation();
  const { toast, showFailure } = useFeedback();
  const confirming = useEndpointMutation(confirmMapping, [listTemplates, getTemplate]);
  const draft = useDraft(template);
  const { mapping } = draft;

  const sheet = useEndpoint(getTemplateSheet, { params, query: { name: mapping.sheet } }, { staleTime: Infinity });
  const layout = useMemo(() => sheet.data && layOut(sheet.data), [sheet.data]);
  const [problem] = mappingProblems(mapping, sheet.data ? [sheet.data] : []);

  // A desk has the fields beside the form, and a row is always picked on the form.
  const views: View[] = wide ? ['form', 'preview'] : ['form', 'fields', 'preview'];
  const [chosenView, setView] = useState<View>('form');
  const view = views.includes(chosenView) && !draft.picking ? chosenView : 'form';
  const tabs = views.map((value) => ({ value, label: t(value), count: value === 'fields' ? doubtCount(mapping) : 0 }));

  async function confirm() {
    if (problem) return showFailure(problem);
    await confirming.mutateAsync({ params, body: mapping });
    toast(t('confirmed'));
    back();
  }
  const confirmButton = (
    <Button kind="primary" icon={Check} label={t('confirm')} disabled={!layout || !!draft.picking} onPress={confirm} />
  );

  return (
    <Screen
      layout="full"
      title={template.name}
      unsaved={draft.unsaved}
      actions={wide && confirmButton}
      footer={!wide && !draft.picking && confirmButton}
      toolbar={!draft.picking && <Tabs label={t('view')} options={tabs} value={view} onChange={setView} />}
    >
      {layout ? (
        <Row grow align="stretch" padX={wide ? 16 : 0}>
          {view !== 'fields' && (
            <FormView {...{ draft, layout, problem }} sheetNames={template.sheetNames} filled={view === 'preview'} />
          )}
          {view === (wide ? 'form' : 'fields') && !draft.isBlank && (
            <Stack grow={!wide} width={wide ? FIELDS_WIDTH : undefined}>
              <FieldList draft={draft} layout={layout} />
            </Stack>
          )}
          <Choices draft={draft} layout={layout} />
        </Row>
      ) : sheet.error ? (
        <ErrorState error={sheet.error} onRetry={() => sheet.refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export default function MappingScreen({ projectId, templateId }: Route<'template'>) {
  const t = useStrings(strings);
  const params = { projectId, templateId };
  const { data: template, error, refetch } = useEndpoint(getTemplate, { params });
  if (template) return <MappingEditor params={params} template={template} />;
  return (
    <Screen title={t('title')}>
      {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />}
    </Screen>
  );
}
