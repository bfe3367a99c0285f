import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { useStrings } from '../../core/i18n';
import { Icon } from '../icon';
import { strings } from '../strings';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { useAction, type Action } from '../use-action';

const START_PX = 12;
const DELETE_PX = 96;

type Phase = 'resting' | 'dragging' | 'swiped';

function createSwipe(setPhase: (phase: Phase) => void) {
  const offset = new Animated.Value(0);
  const settle = () =>
    Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: false }).start(
      ({ finished }) => finished && setPhase('resting'),
    );
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -START_PX && Math.abs(dx) > 2 * Math.abs(dy),
    onPanResponderGrant: () => setPhase('dragging'),
    onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: settle,
    onPanResponderRelease(_, { dx }) {
      if (dx > -DELETE_PX) return settle();
      // At once, because the list is about to hand this view to another row.
      offset.setValue(0);
      setPhase('swiped');
    },
  });
  return { offset, panHandlers };
}

/** Swiping left deletes, unless `onDelete` is absent. Offer Undo in a toast, and a button elsewhere that does the same. */
export function SwipeRow({ onDelete, children }: { onDelete?: Action; children: ReactNode }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [phase, setPhase] = useState<Phase>('resting');
  const [{ offset, panHandlers }] = useState(() => createSwipe(setPhase));
  const [run] = useAction(() => onDelete?.());
  const remove = useEffectEvent(run);

  useEffect(() => {
    if (phase === 'swiped') remove();
  }, [phase]);

  return (
    <View style={styles.track} {...(onDelete && panHandlers)}>
      {phase === 'dragging' && (
        <View aria-hidden style={styles.under}>
          <Icon icon={Trash} tone="onAccent" />
          <Text variant="strong" tone="onAccent">
            {t('delete')}
          </Text>
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        <View style={phase === 'dragging' && styles.lifted}>{children}</View>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', userSelect: 'none', touchAction: 'pan-y' },
  under: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: 16,
    backgroundColor: colors.danger,
  },
  // Deaf to the pointer, or letting go of a mouse would also click the row.
  lifted: { backgroundColor: colors.ground, pointerEvents: 'none' },
}));
