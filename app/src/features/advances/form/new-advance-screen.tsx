import { defaultSource, freeToHandOver } from '@set-defteri/domain/advances';
import { kurus } from '@set-defteri/domain/money';
import { useMemo, useState } from 'react';
import { useFormat, useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useCommands, useServices, type ProjectView } from '../../../core/services';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { FormMoney, FormText, orThrow, Screen, SubmitButton, Text, useFeedback, useForm } from '../../../ui';
import { ArchivedBanner } from '../../projects/archived-banner';
import { NeedsConnection } from '../needs-connection';
import { advanceStrings } from '../strings';
import { useAdvanceTexts } from '../use-advance-texts';
import { WholeBooks } from '../whole-books';
import { RecipientInput, SourceInput } from './inputs';
import { strings } from './strings';
import { CARRIED_FORWARD, schemaIn, type AdvanceForm, type AdvanceValues } from './values';

function startOf(route: Route<'newAdvance'>, { books, me }: ProjectView, advanceId: string): AdvanceValues {
  const { kind, toMembershipId = '' } = route;
  const blank = { advanceId, amount: '', reason: '' };
  if (kind === 'request') return { ...blank, type: 'advance.request' };
  if (kind === 'give') return { ...blank, type: 'advance.give', toMembershipId };
  const sourceAdvanceId = route.sourceAdvanceId ?? defaultSource(books, me).advanceId ?? CARRIED_FORWARD;
  // An owner comes here from the advance of someone who does not use the app.
  const fromMembershipId = books.advances.get(sourceAdvanceId)?.toMembershipId ?? me.id;
  return { ...blank, type: 'advance.handOver', fromMembershipId, toMembershipId, sourceAdvanceId };
}

function FormScreen({ route, title }: { route: Route<'newAdvance'>; title: string }) {
  const { kind } = route;
  const t = useStrings(strings);
  const format = useFormat();
  const view = useOpenProject();
  const { project, books, me } = view;
  const { newId } = useServices();
  const { run } = useCommands(project.id);
  const { back } = useNavigation();
  const { toast } = useFeedback();
  const { nameOf } = useAdvanceTexts();
  // One id for every try, so that a lost reply never makes two advances.
  const [defaults] = useState(() => startOf(route, view, newId()));
  const giverId = defaults.type === 'advance.handOver' ? defaults.fromMembershipId : undefined;
  const free = useMemo(() => kurus(giverId ? Math.max(0, freeToHandOver(books, giverId)) : 0), [books, giverId]);
  const form: AdvanceForm = useForm({
    schema: schemaIn(format.language),
    defaults,
    fieldOf: { balance_too_low: 'amount', not_in_crew: 'toMembershipId' },
    async onSubmit(intent) {
      orThrow(await run(intent));
      toast(t(`${kind}Done`));
      back();
    },
  });
  const limit = giverId && t('free', { amount: format.money(free) });

  return (
    <Screen
      title={title}
      subtitle={giverId && giverId !== me.id ? t('onBehalf', { name: nameOf(giverId) }) : project.name}
      layout="form"
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} label={t(kind)} />}
    >
      <ArchivedBanner />
      <NeedsConnection message={kind === 'request' ? t('requestOffline') : undefined} />
      <FormMoney form={form} name="amount" next="reason" label={t('amount')} variant="hero" hint={limit} autoFocus />
      {kind !== 'request' && <RecipientInput form={form} giverId={giverId} />}
      {giverId ? <SourceInput form={form} giverId={giverId} /> : null}
      <FormText
        form={form}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonExample')}
        optional={kind !== 'request'}
      />
      <Text variant="caption">{t(`${kind}Note`)}</Text>
    </Screen>
  );
}

export default function NewAdvanceScreen(route: Route<'newAdvance'>) {
  const title = useStrings(advanceStrings)(route.kind);
  const screen = <FormScreen {...{ route, title }} />;
  return route.kind === 'request' ? screen : <WholeBooks title={title}>{screen}</WholeBooks>;
}
