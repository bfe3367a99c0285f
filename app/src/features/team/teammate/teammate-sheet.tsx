import { isInCrew } from '@set-defteri/domain/books';
import type { Teammate } from '@set-defteri/domain/team';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormat, useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../../core/shell';
import { Group, ListRow, Row, Sheet, Stack, Text, TileButton, type Glyph } from '../../../ui';
import { AddressSheet } from '../adding/address-sheet';
import { StandingTag } from '../panel/standing';
import { Figures } from './figures';
import { RemovalSheet } from './removal-sheet';
import { strings } from './strings';
import { useChanges, type FurtherSheet } from './use-changes';

interface Props {
  teammate: Teammate;
  onClose: () => void;
}

function Shortcuts({ teammate, onClose }: Props) {
  const t = useStrings(strings);
  const { push } = useNavigation();
  const { id: projectId, archived } = useOpenProject().project;
  const theirs = { projectId, membershipId: teammate.id };
  const newAdvance: Route = { name: 'newAdvance', projectId, kind: 'give', toMembershipId: teammate.id };

  function open(route: Route) {
    onClose();
    push(route);
  }
  const tile = (label: string, icon: Glyph, route: Route) => (
    <TileButton label={label} icon={icon} onPress={() => open(route)} />
  );

  return (
    <Group across>
      {tile(t('expenses'), SECTION_ICONS.expenses, { name: 'expenses', ...theirs })}
      {tile(t('statement'), SECTION_ICONS.statement, { name: 'statement', ...theirs })}
      {!archived && tile(t('addExpense'), Plus, { name: 'newExpense', ...theirs })}
      {!archived && isInCrew(teammate) && tile(t('giveAdvance'), SECTION_ICONS.advances, newAdvance)}
    </Group>
  );
}

export function TeammateSheet({ teammate, onClose }: Props) {
  const { name, email, status, invitedAt, hasBooks } = teammate;
  const t = useStrings(strings);
  const format = useFormat();
  const [further, setFurther] = useState<FurtherSheet | null>(null);
  const changes = useChanges(teammate, setFurther);
  const furtherSheets = {
    address: <AddressSheet membership={teammate} onClose={() => setFurther(null)} />,
    removal: <RemovalSheet teammate={teammate} onClose={() => setFurther(null)} />,
  };

  return (
    <Sheet title={name} onClose={onClose} overlay={further && furtherSheets[further]}>
      <Stack gap={8}>
        <Row gap={8} wrap>
          <StandingTag teammate={teammate} />
          <Text tone="muted" selectable>
            {email}
          </Text>
        </Row>
        {status === 'invited' && invitedAt !== null && (
          <Text variant="caption">{t('invitedAt', { when: format.instant(invitedAt) })}</Text>
        )}
      </Stack>
      {hasBooks && <Figures teammate={teammate} />}
      {hasBooks && <Shortcuts teammate={teammate} onClose={onClose} />}
      {changes.length > 0 && (
        <Group>
          {changes.map((change) => (
            <ListRow key={change.title} {...change} />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
