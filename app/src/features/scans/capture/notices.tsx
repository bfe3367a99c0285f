import X from 'lucide-react-native/icons/x';
import { useStrings, useWording } from '../../../core/i18n';
import { Banner, Button, IconButton, Text } from '../../../ui';
import { strings } from './strings';
import type { Intake } from './use-intake';

/** Says which files were left out and why, and offers the next batch once this one is full. */
export function IntakeNotices({ intake }: { intake: Intake }) {
  const t = useStrings(strings);
  const word = useWording();
  const { leftOut, room, arriving } = intake;
  return (
    <>
      {leftOut.length > 0 && (
        <Banner
          tone="danger"
          title={t('leftOut', { count: leftOut.length })}
          message={[...new Set(leftOut.map(({ code }) => word(code)))].join(' ')}
          action={<IconButton icon={X} tone="muted" label={t('dismiss')} onPress={intake.dismissLeftOut} />}
        >
          <Text variant="caption" tone="text" lines={3}>
            {leftOut.map(({ name }) => name).join(', ')}
          </Text>
        </Banner>
      )}
      {room + arriving === 0 && (
        <Banner
          message={t('full')}
          action={<Button kind="quiet" label={t('newBatch')} onPress={intake.startNewBatch} />}
        />
      )}
    </>
  );
}
