import { dayOfAdvance } from '@set-defteri/domain/advances';
import { cameToNothing, type Advance } from '@set-defteri/domain/books';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useFormat, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Icon, Initials, ListRow, Money, Stack, Text } from '../../ui';
import { useAdvanceName } from '../expenses/field-texts';
import { AdvanceTag } from './advance-tag';
import { advanceStrings } from './strings';
import { useAdvanceTexts } from './use-advance-texts';

const Indent = () => (
  <Stack width={36} align="center">
    <Icon icon={CornerDownRight} size={16} tone="muted" />
  </Stack>
);

export interface AdvanceRowProps {
  advance: Advance;
  /** Titles it by its recipient, where the list around it does not say whose it is. */
  named?: boolean;
  /** For a row that stands under its holder's. */
  nested?: boolean;
  /** A last line, such as what remains of it. */
  note?: string;
}

/** An advance of the open project, wherever one is listed. */
export function AdvanceRow({ advance, named, nested, note }: AdvanceRowProps) {
  const t = useStrings(advanceStrings);
  const format = useFormat();
  const { project } = useOpenProject();
  const { push } = useNavigation();
  const { nameOf } = useAdvanceTexts();
  const titleOf = useAdvanceName();
  const recipient = nameOf(advance.toMembershipId);
  const details = [
    named && format.shortDay(dayOfAdvance(advance)),
    advance.kind === 'handover' && t('handedBy', { name: nameOf(advance.fromMembershipId) }),
    advance.reason,
  ];
  return (
    <ListRow
      testID="advance-row"
      strong
      leading={named ? <Initials name={recipient} /> : nested && <Indent />}
      title={named ? recipient : titleOf(advance)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        <>
          <Money variant={nested ? 'digits' : 'figure'} amount={advance.amount} struck={cameToNothing(advance)} />
          <AdvanceTag advance={advance} />
        </>
      }
      onPress={() => push({ name: 'advance', projectId: project.id, advanceId: advance.id })}
    >
      {note ? (
        <Text variant="caption" tone="text">
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
