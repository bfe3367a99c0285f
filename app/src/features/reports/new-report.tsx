import { inScope, tallyOf, usualTemplate, type Report, type Tally, type Template } from '@set-defteri/domain/reports';
import { useMemo } from 'react';
import { useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useOffline } from '../../core/services';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../core/shell';
import { Banner, Button, Frame, Money, OfflineBanner, Section, Select, Stack, Text } from '../../ui';
import { OrderedReport } from './ordered-report';
import { ScopeChips } from './scope-chips';
import { strings } from './strings';
import { useOrder } from './use-order';

const UNKNOWN = '…';

function TallyFrame({ tally }: { tally: Tally | null }) {
  const t = useStrings(strings);
  return (
    <Frame gap={4} padY={20}>
      <Text variant="label">{t('toReport')}</Text>
      {tally ? (
        <Money testID="report-total" variant="hero" amount={tally.total} />
      ) : (
        <Text variant="hero" tone="muted">
          {UNKNOWN}
        </Text>
      )}
      <Text testID="report-count" tone="muted">
        {tally
          ? [t('lines', { count: tally.lines }), t('receipts', { count: tally.receipts })].join(' · ')
          : t('counting')}
      </Text>
    </Frame>
  );
}

interface FormatProps {
  templates: Template[];
  value: string;
  onChange: (format: string) => void;
}

function FormatChoice({ templates, value, onChange }: FormatProps) {
  const t = useStrings(strings);
  const { push } = useNavigation();
  const projectId = useOpenProject().project.id;
  const options = [
    { value: 'default', label: t('standard'), detail: t('standardDetail'), icon: SECTION_ICONS.reports },
    ...templates.map(({ id, name }) => ({
      value: id,
      label: name,
      detail: t('ownForm'),
      icon: SECTION_ICONS.templates,
    })),
  ];
  const toTemplates = t(templates.length > 0 ? 'templates' : 'uploadForm');
  return (
    <Section
      title={t('format')}
      action={<Button kind="quiet" label={toTemplates} onPress={() => push({ name: 'templates', projectId })} />}
    >
      <Select
        labelHidden
        label={t('format')}
        options={options}
        value={value}
        onChange={(format) => format && onChange(format)}
      />
    </Section>
  );
}

interface NewReportProps {
  route: Route<'reports'>;
  reports: Report[];
  templates: Template[];
}

/** What the next report will hold, and the button that orders it. */
export function NewReport({ route, reports, templates }: NewReportProps) {
  const t = useStrings(strings);
  const { replace } = useNavigation();
  const { expenses, complete, pendingIds } = useOpenProject();
  const offline = useOffline();

  const { projectId, from, to, membershipId, episodeId, departmentId, only, format } = route;
  const scope = useMemo(
    () => ({ from, to, membershipId, episodeId, departmentId, approvedOnly: only && true }),
    [from, to, membershipId, episodeId, departmentId, only],
  );
  const all = complete ? expenses() : null;
  const tally = useMemo(() => all && tallyOf(all.filter(inScope(scope))), [all, scope]);
  const usable = templates.filter(({ confirmed }) => confirmed);
  const template = format ? usable.find(({ id }) => id === format) : usualTemplate(usable, reports);

  const order = useOrder({ projectId, scope, templateId: template?.id ?? null });
  const ordered = reports.find(({ id }) => id === order.placed?.id) ?? order.placed;

  return (
    <Stack gap={24}>
      <TallyFrame tally={tally} />
      <ScopeChips
        scope={scope}
        onChange={({ approvedOnly, ...filed }) =>
          replace({ name: 'reports', projectId, format, ...filed, only: approvedOnly ? 'approved' : undefined })
        }
      />
      <FormatChoice
        templates={usable}
        value={template?.id ?? 'default'}
        onChange={(chosen) => replace({ ...route, format: chosen })}
      />
      <Stack gap={8}>
        {offline && <OfflineBanner message={t('offline')} />}
        {ordered ? (
          <OrderedReport report={ordered} onDone={order.forget} />
        ) : (
          <>
            {pendingIds.size > 0 && (
              <Banner tone="warning" title={t('unsent', { count: pendingIds.size })} message={t('unsentMessage')} />
            )}
            <Button
              kind="primary"
              icon={SECTION_ICONS.reports}
              label={t('generate')}
              disabled={!tally || offline}
              onPress={() => tally && order.place(tally)}
            />
            <Text variant="caption" align="center">
              {t('cost')}
            </Text>
          </>
        )}
      </Stack>
    </Stack>
  );
}
