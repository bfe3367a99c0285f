import { isOwner } from '@set-defteri/domain/books';
import { useStrings } from '../../../core/i18n';
import type { Params, Route } from '../../../core/routes';
import { useBooks } from '../../../core/services';
import { SECTION_ICONS, useNavigation, useOpenProject, useShortcuts, waitingIn } from '../../../core/shell';
import { Button, ButtonBar, EmptyState, IconButton, Screen, SummaryList, Tabs, useWide } from '../../../ui';
import { AttentionBanner } from '../../attention/attention-banner';
import { ArchivedBanner } from '../../projects/archived-banner';
import { NeedsConnection } from '../needs-connection';
import { advanceStrings } from '../strings';
import { BalanceFrame } from './balance-frame';
import { balancesOf } from './balances';
import { strings } from './strings';
import { useLines } from './use-lines';

function Openings({ canHandOver }: { canHandOver: boolean }) {
  const t = useStrings(advanceStrings);
  const { project, me } = useOpenProject();
  const { push } = useNavigation();
  const open = (kind: Params<'newAdvance'>['kind']) => () => push({ name: 'newAdvance', projectId: project.id, kind });
  const usual = isOwner(me) ? 'give' : 'request';
  useShortcuts({ n: open(usual) });
  return (
    <ButtonBar
      fill
      buttons={[
        ...(canHandOver ? [{ label: t('hand-over'), onPress: open('hand-over') }] : []),
        { kind: 'primary', label: t(usual), shortcut: 'N', onPress: open(usual) },
      ]}
    />
  );
}

export default function AdvancesScreen(route: Route<'advances'>) {
  const t = useStrings(strings);
  const HeaderButton = useWide() ? Button : IconButton;
  const view = useOpenProject();
  const { project, me } = view;
  const { push, replace } = useNavigation();
  const side = route.tab ?? (isOwner(me) ? 'given' : 'received');
  const balances = useBooks(project.id, balancesOf);
  const lines = useLines(side, balances);
  const { advancesToDecide, advancesToSend, advancesToConfirm } = waitingIn(view);

  const noneGiven = isOwner(me) ? 'noCrew' : 'noHanded';
  const none = side === 'given' ? noneGiven : 'noOwn';
  const isBlank = balances && lines.length === 0 && (side === 'given' || balances.own.toSettle === 0);
  const openings = !project.archived && <Openings canHandOver={!!balances && balances.free > 0} />;
  const banners = (
    <>
      <ArchivedBanner />
      <AttentionBanner />
      <NeedsConnection message={t(isOwner(me) ? 'ownerOffline' : 'memberOffline')} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={project.name}
      layout={isBlank ? 'page' : 'list'}
      actions={
        <HeaderButton
          icon={SECTION_ICONS.statement}
          label={t('statement')}
          onPress={() => push({ name: 'statement', projectId: project.id, membershipId: me.id })}
        />
      }
      toolbar={
        <Tabs
          label={t('title')}
          value={side}
          onChange={(tab) => replace({ ...route, tab })}
          options={[
            { value: 'given', label: t('given'), count: advancesToDecide + advancesToSend },
            { value: 'received', label: t('received'), count: advancesToConfirm },
          ]}
        />
      }
    >
      {isBlank ? (
        <>
          {banners}
          <EmptyState icon={SECTION_ICONS.advances} title={t(none)} message={t(`${none}Hint`)}>
            {openings}
          </EmptyState>
        </>
      ) : (
        <SummaryList key={side} lines={lines} emptyMessage={t(`${none}Hint`)}>
          <BalanceFrame {...{ side, balances }} />
          {banners}
          {openings}
        </SummaryList>
      )}
    </Screen>
  );
}
