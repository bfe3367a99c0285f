import type { Kurus } from '@set-defteri/domain/money';
import { Standing, type Teammate } from '@set-defteri/domain/team';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n';
import { useOpenProject } from '../../../core/shell';
import { Money, SIZE, Stack, Table, Text, type Column, type Sort } from '../../../ui';
import { StandingTag, useSettlement } from './standing';
import { strings } from './strings';
import type { TeamListProps } from './team-list';

/** In a narrower window, three nine-digit amounts leave no room for a name. */
export const TABLE_FROM_WIDTH = 1080;

type Key = 'name' | 'standing' | 'spent' | 'advanceBalance' | 'toSettle';

function sorted(byName: Teammate[], { key, descending }: Sort<Key>): Teammate[] {
  if (key === 'name') return descending ? [...byName].reverse() : byName;
  const rankOf = (one: Teammate) => (key === 'standing' ? Standing.options.indexOf(one.standing) : one[key]);
  return byName.toSorted((a, b) => (descending ? rankOf(b) - rankOf(a) : rankOf(a) - rankOf(b)));
}

const nameCell = ({ name, email }: Teammate) => (
  <Stack height={SIZE.row} justify="center" grow>
    <Text variant="strong" lines={1}>
      {name}
    </Text>
    {email && (
      <Text variant="caption" lines={1}>
        {email}
      </Text>
    )}
  </Stack>
);

const figure = (amount: Kurus) => <Money variant="digits" tone={amount === 0 ? 'muted' : 'text'} amount={amount} />;

function SettlementCell({ teammate }: { teammate: Teammate }) {
  const { label, amount } = useSettlement(teammate);
  return (
    <Stack align="end">
      {amount > 0 && figure(amount)}
      <Text variant="caption">{label}</Text>
    </Stack>
  );
}

export function TeamTable({ teammates, onOpen, header, empty }: TeamListProps) {
  const t = useStrings(strings);
  const { complete } = useOpenProject();
  const [sort, setSort] = useState<Sort<Key>>({ key: 'name', descending: false });
  const money = (cell: Column<Teammate>['cell']) =>
    ({ width: 148, align: 'right', cell: (one: Teammate) => complete && one.hasBooks && cell(one) }) as const;
  const columns: Omit<Column<Teammate, Key>, 'title'>[] = [
    { key: 'name', cell: nameCell },
    { key: 'standing', width: 128, cell: (one) => <StandingTag teammate={one} /> },
    { key: 'spent', ...money((one) => figure(one.spent)) },
    { key: 'advanceBalance', ...money((one) => figure(one.advanceBalance)) },
    { key: 'toSettle', ...money((one) => <SettlementCell teammate={one} />), width: 160 },
  ];

  return (
    <>
      {header}
      <Table
        label={t('title')}
        items={sorted(teammates, sort)}
        keyOf={({ id }) => id}
        columns={columns.map((column) => ({ ...column, title: t(column.key), sortable: true }))}
        onSort={setSort}
        {...{ sort, onOpen, empty }}
      />
    </>
  );
}
