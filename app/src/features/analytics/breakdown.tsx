import { Dimension, spendingBy, type Share } from '@set-defteri/domain/analytics';
import { isOwner, type Books, type Expense } from '@set-defteri/domain/books';
import type { Period } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { categoryLabel, nameIn } from '@set-defteri/domain/projects';
import type { Language } from '@set-defteri/domain/text';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '../../core/i18n';
import type { ProjectView } from '../../core/services';
import { useOpenProject } from '../../core/shell';
import { Button, Group, ListRow, Money, Section, Stack, Tabs, Text } from '../../ui';
import { fieldNames } from '../expenses/field-names';
import { filterNames } from '../expenses/filter-names';
import { Pie, useShareColor } from './charts/pie';
import { strings } from './strings';
import { useOpenBehind } from './use-open-behind';

/** As many as there are default categories. A crew of 300 waits behind a button. */
const SHOWN = 10;
/** From here on, a figure fits the pie's middle only in the smaller type. */
const LONG_AMOUNT = lira(10_000_000);

const NAMES: Record<Dimension, (books: Books, key: string, language: Language) => string | undefined> = {
  category: ({ project }, key, language) => categoryLabel(project, key, language),
  membershipId: ({ memberships }, key) => memberships.get(key)?.name,
  episodeId: ({ project }, key) => nameIn(project.episodes, key),
  departmentId: ({ project }, key) => nameIn(project.departments, key),
};

function dimensionsOf({ project, me }: ProjectView): Dimension[] {
  const applies = {
    category: true,
    membershipId: isOwner(me),
    episodeId: project.episodes.length > 0,
    departmentId: project.departments.length > 0,
  };
  return Dimension.options.filter((dimension) => applies[dimension]);
}

function ShareRow({ dimension, share, rank }: { dimension: Dimension; share: Share; rank: number }) {
  const t = useStrings(strings);
  const filterName = useStrings(filterNames);
  const { language, percent } = useFormat();
  const { books } = useOpenProject();
  const open = useOpenBehind();
  const colorOf = useShareColor();
  const { key, amount, count, fraction } = share;
  const unfiled = filterName(dimension === 'episodeId' ? 'noEpisode' : 'noDepartment');
  const size = fraction > 0 ? [percent(Math.round(fraction * 1000) / 10)] : [];
  return (
    <ListRow
      leading={<View style={{ width: 4, height: 32, backgroundColor: fraction > 0 ? colorOf(rank) : undefined }} />}
      title={NAMES[dimension](books, key, language) ?? unfiled}
      detail={[...size, t('count', { count })].join(' · ')}
      trailing={<Money amount={amount} />}
      onPress={() => open(share)}
    />
  );
}

export interface InPeriod {
  expenses: readonly Expense[];
  period: Period;
  periodChip: ReactNode;
}

interface BreakdownProps extends InPeriod {
  by: Dimension | undefined;
  onChange: (by: Dimension) => void;
}

/** Where the money went: by category, person, episode or department. */
export function Breakdown({ expenses, period, periodChip, by, onChange }: BreakdownProps) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const open = useOpenBehind();
  const dimensions = dimensionsOf(useOpenProject());
  const dimension = by && dimensions.includes(by) ? by : 'category';
  const { total, shares } = useMemo(() => spendingBy(dimension, expenses, period), [dimension, expenses, period]);
  const [unfolded, unfold] = useState<Dimension>();
  const shown = unfolded === dimension ? shares : shares.slice(0, SHOWN);
  const options = dimensions.map((value) => ({ value, label: value === 'membershipId' ? t('person') : name(value) }));

  return (
    <Section title={t('breakdown')} action={periodChip}>
      <Group>
        <Stack>
          {options.length > 1 && <Tabs label={t('breakdown')} value={dimension} {...{ options, onChange }} />}
          <Pie shares={shares} onPress={open} onPressMiddle={() => open(total)}>
            <Money variant={total.amount < LONG_AMOUNT ? 'figure' : 'digits'} amount={total.amount} />
            <Text variant="caption">{t('count', { count: total.count })}</Text>
          </Pie>
        </Stack>
        {shown.map((share, rank) => (
          <ShareRow key={share.key} {...{ dimension, share, rank }} />
        ))}
        {shown.length < shares.length && (
          <Button kind="quiet" label={t('showAll', { count: shares.length })} onPress={() => unfold(dimension)} />
        )}
      </Group>
    </Section>
  );
}
