import type { SortKey } from '@set-defteri/domain/expenses';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useStrings } from '../../../core/i18n';
import { pathOf, type Route } from '../../../core/routes';
import { useNavigation, useOpenProject, useShortcuts } from '../../../core/shell';
import { Button, IconButton, ProgressBar, Screen, Stack, Text, useWide, type Sort } from '../../../ui';
import { AttentionBanner } from '../../attention/attention-banner';
import { ArchivedBanner } from '../../projects/archived-banner';
import { DayList } from './day-list';
import { ExpenseTable } from './expense-table';
import { Filters } from './filters';
import { NoExpenses } from './no-expenses';
import { PickAllBox, PickingFooter, usePicking } from './picking';
import { strings } from './strings';
import { TotalsLine } from './totals-line';
import { useListed } from './use-listed';

/** The order in which the device keeps expenses, and the only one that a phone shows. */
const NEWEST_FIRST: Sort<SortKey> = { key: 'date', descending: true };

export default function ExpensesScreen(route: Route<'expenses'>) {
  const { name, projectId, sortBy, order, ...filter } = route;
  const t = useStrings(strings);
  const wide = useWide();
  const { project, progress } = useOpenProject();
  const { push, replace } = useNavigation();
  const sort = wide && sortBy ? { key: sortBy, descending: order === 'descending' } : NEWEST_FIRST;
  const { listed, summary, hasAny } = useListed(route, sort);
  const picking = usePicking(listed);

  const add = () => push({ name: 'newExpense', projectId });
  const clear = Object.values(filter).some(Boolean) ? () => replace({ name, projectId, sortBy, order }) : undefined;
  const sortAnew = ({ key, descending }: Sort<SortKey>) =>
    replace({ ...route, sortBy: key, order: descending ? 'descending' : 'ascending' });
  useShortcuts(project.archived ? {} : { n: add });

  const empty = <NoExpenses onClear={hasAny ? clear : undefined} />;
  const header = (
    <Stack gap={12} padX={wide ? 0 : 16} padY={4} style={{ paddingBottom: wide ? 12 : 0 }}>
      <ArchivedBanner />
      <AttentionBanner />
      {progress && (
        <Stack gap={4}>
          <Text variant="caption">{t('arriving')}</Text>
          <ProgressBar label={t('arriving')} {...progress} />
        </Stack>
      )}
      {picking.isOn && !wide ? (
        <PickAllBox picking={picking} />
      ) : (
        listed.length > 0 && <TotalsLine {...summary} vatRate={filter.vatRate} />
      )}
    </Stack>
  );
  const actions = wide ? (
    <Button icon={Plus} label={t('add')} shortcut="N" onPress={add} />
  ) : (
    <>
      {picking.isOffered && !picking.isOn && (
        <IconButton icon={ListChecks} label={t('approveMany')} onPress={() => picking.pickAll(false)} />
      )}
      <IconButton icon={Plus} tone="accent" label={t('add')} onPress={add} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={project.name}
      layout="list"
      actions={!project.archived && actions}
      toolbar={
        hasAny && <Filters filter={filter} onChange={(change) => replace({ ...route, ...change })} onClear={clear} />
      }
      footer={picking.isOn && <PickingFooter picking={picking} />}
    >
      {wide && header}
      {wide ? (
        <ExpenseTable expenses={listed} onSort={sortAnew} resetKey={pathOf(route)} {...{ picking, sort, empty }} />
      ) : (
        <DayList expenses={listed} resetKey={pathOf(route) + picking.isOn} {...{ picking, header, empty }} />
      )}
    </Screen>
  );
}
