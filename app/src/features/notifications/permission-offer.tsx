import { isOwner } from '@set-defteri/domain/books';
import { useStrings } from '../../core/i18n';
import { SECTION_ICONS, useOpenProject } from '../../core/shell';
import { Banner, Button, Row } from '../../ui';
import { useNotificationChoice } from '../settings/use-notification-choice';
import { strings } from './strings';

/** Asks once, when there is first a teammate to hear from. After any answer, only Settings brings it up again. */
export function PermissionOffer() {
  const t = useStrings(strings);
  const { books, me } = useOpenProject();
  const { data, choose } = useNotificationChoice();
  const hasTeammate = [...books.memberships.values()].some(({ id, addedByName }) => id !== me.id && !addedByName);
  if (!hasTeammate || data?.permission !== 'unasked' || !data.wanted) return null;

  return (
    <Banner icon={SECTION_ICONS.inbox} message={t(isOwner(me) ? 'offerToOwner' : 'offerToMember')}>
      <Row gap={8} justify="end" wrap>
        <Button kind="quiet" label={t('noThanks')} onPress={() => choose(false)} />
        <Button label={t('turnOn')} onPress={() => choose(true)} />
      </Row>
    </Banner>
  );
}
