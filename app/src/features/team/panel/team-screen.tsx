import { rosterOf, searchRoster, Standing, type RosterFilter } from '@set-defteri/domain/team';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../../core/i18n';
import { SECTION_ICONS, useOpenProject, useShortcuts } from '../../../core/shell';
import {
  Button,
  Columns,
  EmptyState,
  FilterChip,
  Row,
  Screen,
  SearchField,
  Stack,
  useWide,
  type Focusable,
} from '../../../ui';
import { AddByNameSheet } from '../adding/add-by-name-sheet';
import { InviteSheet } from '../adding/invite-sheet';
import { TeammateSheet } from '../teammate/teammate-sheet';
import { strings } from './strings';
import { TeamHeader } from './team-header';
import { TeamList } from './team-list';
import { TABLE_FROM_WIDTH, TeamTable } from './team-table';

const EVERYONE: RosterFilter = { search: '' };

function Filters({ filter, onChange }: { filter: RosterFilter; onChange: (to: RosterFilter) => void }) {
  const t = useStrings(strings);
  const searchField = useRef<Focusable>(null);
  useShortcuts({ '/': () => searchField.current?.focus() });
  return (
    <Row gap={8} align="stretch">
      <Stack grow>
        <SearchField
          ref={searchField}
          label={t('search')}
          value={filter.search}
          onChange={(search) => onChange({ ...filter, search })}
        />
      </Stack>
      <FilterChip
        label={t('standing')}
        allLabel={t('everyone')}
        options={Standing.options.map((value) => ({ value, label: t(value) }))}
        value={filter.standing}
        onChange={(standing) => onChange({ ...filter, standing })}
      />
    </Row>
  );
}

export default function TeamScreen() {
  const t = useStrings(strings);
  const wide = useWide();
  const { project, books } = useOpenProject();
  const [filter, setFilter] = useState(EVERYONE);
  const [adding, setAdding] = useState<'invite' | 'byName' | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);

  const roster = useMemo(() => rosterOf(books), [books]);
  const opened = roster.find(({ id }) => id === openId);
  if (openId && !opened) setOpenId(null);
  const isAlone = roster.length === 1 && !project.archived;
  const listed = isAlone ? [] : searchRoster(roster, filter);
  const Teammates = useWindowDimensions().width >= TABLE_FROM_WIDTH ? TeamTable : TeamList;

  const buttons = [
    <Button key="byName" label={t('addByName')} onPress={() => setAdding('byName')} />,
    <Button key="invite" kind="primary" icon={UserPlus} label={t('invite')} onPress={() => setAdding('invite')} />,
  ];
  const hasButtons = !isAlone && !project.archived;
  const empty = isAlone ? (
    <EmptyState icon={SECTION_ICONS.team} title={t('aloneTitle')} message={t('aloneMessage')}>
      {[...buttons].reverse()}
    </EmptyState>
  ) : (
    <EmptyState icon={SearchX} tone="muted" title={t('noMatchTitle')} message={t('noMatchMessage')}>
      <Button label={t('showEveryone')} onPress={() => setFilter(EVERYONE)} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={project.name}
      layout="list"
      actions={hasButtons && wide && buttons}
      toolbar={!isAlone && <Filters filter={filter} onChange={setFilter} />}
      footer={hasButtons && !wide && <Columns gap={8}>{buttons}</Columns>}
    >
      <Teammates
        teammates={listed}
        onOpen={({ id }) => setOpenId(id)}
        header={<TeamHeader teammates={listed} />}
        empty={empty}
      />
      {adding === 'invite' && <InviteSheet onClose={() => setAdding(null)} />}
      {adding === 'byName' && <AddByNameSheet onClose={() => setAdding(null)} />}
      {opened && <TeammateSheet teammate={opened} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
