import { dayOfAdvance } from '@set-defteri/domain/advances';
import type { Advance } from '@set-defteri/domain/books';
import { useFormat, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Initials, ListRow, Money, Text, type ListRowProps } from '../../ui';
import { useAdvanceName } from '../expenses/field-texts';
import { AdvanceTag, cameToNothing } from './advance-tag';
import { advanceStrings } from './strings';
import { useAdvanceTexts } from './use-advance-texts';

export interface AdvanceRowProps extends Pick<ListRowProps, 'leading'> {
  advance: Advance;
  /** Titles it by its recipient, where the list around it does not say whose it is. */
  named?: boolean;
  /** A last line, such as what remains of it. */
  note?: string;
}

/** An advance of the open project, wherever one is listed. */
export function AdvanceRow({ advance, named, note, leading }: AdvanceRowProps) {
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
      leading={named ? <Initials name={recipient} /> : leading}
      title={named ? recipient : titleOf(advance)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        <>
          <Money amount={advance.amount} struck={cameToNothing(advance)} />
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
