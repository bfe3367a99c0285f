import { dayOf, daysBetween, timeOf, type Instant } from '@set-defteri/domain/calendar';
import type { Notification, NotificationEvent } from '@set-defteri/domain/notifications';
import { pushMessage } from '@set-defteri/domain/push';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Mail from 'lucide-react-native/icons/mail';
import { useFormat, useLanguage, useStrings } from '../../core/i18n';
import { useToday } from '../../core/services';
import { SECTION_ICONS, useNavigation } from '../../core/shell';
import { Icon, Row, Stack, Text, Touchable, useColors, type Glyph, type Tone } from '../../ui';
import { destinationOf } from './destination';
import { strings } from './strings';

const { team, advances, expenses, reports } = SECTION_ICONS;

const SIGNS: Record<NotificationEvent, { icon: Glyph; tone: Tone }> = {
  invited: { icon: Mail, tone: 'muted' },
  invitation_accepted: { icon: team, tone: 'good' },
  invitation_declined: { icon: team, tone: 'danger' },
  advance_requested: { icon: advances, tone: 'warning' },
  advance_approved: { icon: advances, tone: 'good' },
  advance_sent: { icon: advances, tone: 'good' },
  advance_rejected: { icon: advances, tone: 'danger' },
  advance_declined: { icon: advances, tone: 'danger' },
  advance_cancelled: { icon: advances, tone: 'muted' },
  hand_over_to_confirm: { icon: advances, tone: 'warning' },
  expense_rejected: { icon: expenses, tone: 'danger' },
  report_ready: { icon: reports, tone: 'good' },
  report_failed: { icon: reports, tone: 'danger' },
  drive_full: { icon: CloudAlert, tone: 'warning' },
  drive_disconnected: { icon: CloudAlert, tone: 'warning' },
  drive_folder_lost: { icon: CloudAlert, tone: 'warning' },
};

function useWhen(instant: Instant): string {
  const t = useStrings(strings);
  const format = useFormat();
  const daysAgo = daysBetween(dayOf(instant), useToday());
  if (daysAgo <= 0) return timeOf(instant);
  return `${daysAgo === 1 ? t('yesterday') : format.shortDay(dayOf(instant))} ${timeOf(instant)}`;
}

export function NotificationRow({ notification, isNew }: { notification: Notification; isNew: boolean }) {
  const t = useStrings(strings);
  const { wash } = useColors();
  const { push, switchTo } = useNavigation();
  const { title, body } = pushMessage(notification, useLanguage());
  const when = useWhen(notification.createdAt);
  const destination = destinationOf(notification);
  // Projects is the first screen, and has no way back.
  const open = destination.name === 'projects' ? switchTo : push;

  return (
    <Touchable role="link" style={isNew && { backgroundColor: wash }} onPress={() => open(destination)}>
      <Row gap={12} padX={16} padY={12} align="start">
        <Icon {...SIGNS[notification.event]} />
        <Stack gap={2} grow>
          <Text variant={isNew ? 'strong' : 'body'}>{body}</Text>
          <Text variant="caption" lines={1}>
            {[when, title].join(' · ')}
          </Text>
        </Stack>
        {isNew && (
          <Stack padY={4}>
            <Text variant="label" tone="accent">
              {t('unread')}
            </Text>
          </Stack>
        )}
      </Row>
    </Touchable>
  );
}
