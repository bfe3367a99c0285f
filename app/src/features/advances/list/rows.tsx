import type { Holder } from '@set-defteri/domain/closings';
import { ZERO } from '@set-defteri/domain/money';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useStrings } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { ButtonBar, Initials, ListRow, Money, Stack, Text } from '../../../ui';
import { AdvanceRow, type AdvanceRowProps } from '../advance-row';
import { NEXT_STEPS, useAdvanceSteps } from '../use-advance-steps';
import { useAdvanceTexts } from '../use-advance-texts';
import { strings } from './strings';

/** With the buttons that answer it, where it waits for this person. */
export function WaitingRow(row: AdvanceRowProps) {
  const steps = useAdvanceSteps(row.advance)(NEXT_STEPS);
  return (
    <Stack>
      <AdvanceRow {...row} />
      {steps.length > 0 && (
        // Rows are recycled, and a busy button must stay with its advance.
        <Stack key={row.advance.id} padX={16} style={{ paddingTop: 4, paddingBottom: 12 }}>
          <ButtonBar buttons={steps.map(({ kind, ...step }) => ({ ...step, icon: kind === 'danger' ? X : Check }))} />
        </Stack>
      )}
    </Stack>
  );
}

export function HolderRow({ holder: { id, name, held, owed } }: { holder: Holder }) {
  const t = useStrings(strings);
  const { project } = useOpenProject();
  const { push } = useNavigation();
  const { cashText } = useAdvanceTexts();
  const tone = owed > 0 ? 'warning' : undefined;
  return (
    <ListRow
      testID="holder-row"
      leading={<Initials name={name} />}
      title={name}
      detail={t(owed > 0 ? 'owedToMember' : 'memberHolds')}
      trailing={<Money amount={owed || held} tone={tone} />}
      onPress={() => push({ name: 'statement', projectId: project.id, membershipId: id })}
    >
      {owed > 0 && held > 0 && <Text variant="caption">{cashText({ held, owed: ZERO })}</Text>}
    </ListRow>
  );
}
