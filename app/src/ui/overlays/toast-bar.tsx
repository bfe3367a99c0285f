import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings, useWording } from '../../core/i18n';
import { Button, IconButton } from '../button';
import { useFeedback } from '../host';
import { Icon } from '../icon';
import { strings } from '../strings';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { SIZE } from '../tokens';
import type { Toast } from './feedback';

const GLANCE_MS = 4000;
const READ_AND_ACT_MS = 10_000;

/** Over a sheet it shows at the top of the window, clear of the sheet's own fields. */
export function ToastBar({ toast, atTop }: { toast: Toast; atTop?: boolean }) {
  const t = useStrings(strings);
  const word = useWording();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { store } = useFeedback();
  const failed = 'failure' in toast;
  const { message, undo } = failed ? { message: word(toast.failure), undo: undefined } : toast;
  const lingers = failed || undo !== undefined;
  const endsAt = toast.raisedAt + (lingers ? READ_AND_ACT_MS : GLANCE_MS);
  const dismiss = useCallback(() => store.setState({ toast: null }), [store]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismiss, endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [message, endsAt, dismiss]);

  function takeBack() {
    dismiss();
    return undo?.();
  }

  return (
    <View style={[styles.spot, atTop ? { top: insets.top + 12 } : { bottom: 12 }]}>
      <View role={failed ? 'alert' : 'status'} style={[styles.toast, !lingers && styles.passive]}>
        <Icon icon={failed ? CircleAlert : Check} tone={failed ? 'danger' : 'good'} />
        <Text grow style={styles.message}>
          {message}
        </Text>
        {undo && <Button kind="quiet" label={t('undo')} onPress={takeBack} />}
        {lingers && <IconButton icon={X} label={t('close')} tone="muted" onPress={dismiss} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  spot: {
    position: 'absolute',
    left: SIZE.gutter,
    right: SIZE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    paddingLeft: 12,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SIZE.radius,
    backgroundColor: colors.pressed,
  },
  // With nothing of its own to press, it lets a tap through to the row beneath.
  passive: { pointerEvents: 'none' },
  message: { padding: 12 },
}));
