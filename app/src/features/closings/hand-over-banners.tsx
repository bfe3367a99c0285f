import { unconfirmedHandOvers } from '@set-defteri/domain/advances';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useFormat, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Banner, Button } from '../../ui';
import { useAdvanceTexts } from '../advances/use-advance-texts';
import { strings } from './strings';

/** An unconfirmed hand-over is why the cash in someone's hand may differ from their statement. */
export function HandOverBanners({ membershipId }: { membershipId: string }) {
  const t = useStrings(strings);
  const { money } = useFormat();
  const { project, books } = useOpenProject();
  const { push } = useNavigation();
  const { nameOf } = useAdvanceTexts();

  return unconfirmedHandOvers(books, membershipId).map(({ id, amount, fromMembershipId, toMembershipId }) => {
    const title =
      toMembershipId === membershipId
        ? t('handOverIn', { name: nameOf(fromMembershipId) })
        : t('handOverOut', { name: nameOf(toMembershipId) });
    const open = () => push({ name: 'advance', projectId: project.id, advanceId: id });
    return (
      <Banner
        key={id}
        tone="warning"
        icon={ArrowRightLeft}
        title={title}
        message={t('unconfirmed', { amount: money(amount) })}
        action={<Button kind="quiet" label={t('open')} onPress={open} />}
      />
    );
  });
}
