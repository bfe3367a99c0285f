import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Image, View, type GestureResponderEvent } from 'react-native';
import { useStrings } from '../core/i18n';
import { IconButton } from './button';
import { strings } from './strings';
import { makeStyles } from './theme';
import { SIZE } from './tokens';
import { FITTED, gripOf, MAX_SCALE, moved, zoomed, type Grip } from './zoom';

const STEP = 1.6;

interface PictureProps {
  uri: string;
  label: string;
  /** Without one, it takes the room that its parent has left. */
  height?: number;
}

/** Pinch and drag, or use its buttons. Another picture starts fitted again. */
export const ZoomablePicture = (props: PictureProps) => <Viewer key={props.uri} {...props} />;

function Viewer({ uri, label, height }: PictureProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(FITTED);
  const [turns, setTurns] = useState(0);
  const lastGrip = useRef<Grip | null>(null);

  // One finger on a fitted picture scrolls the page instead.
  const wantsGesture = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches.length > 1 || view.scale > 1;

  function follow({ nativeEvent }: GestureResponderEvent) {
    const [from, to] = [lastGrip.current, gripOf(nativeEvent.touches)];
    lastGrip.current = to;
    if (from && to) setView((current) => moved(current, from, to, box));
  }

  function grab() {
    lastGrip.current = null;
    // Keeps Android's scroll view from taking the gesture over.
    return true;
  }

  const size = turns % 2 === 0 ? box : { width: box.height, height: box.width };
  const transform = [
    { translateX: view.x },
    { translateY: view.y },
    { scale: view.scale },
    { rotate: `${turns * 90}deg` },
  ];
  return (
    <View style={[styles.viewer, height === undefined ? styles.fill : { height }]}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => setBox({ width: layout.width, height: layout.height })}
        onStartShouldSetResponder={wantsGesture}
        onMoveShouldSetResponder={wantsGesture}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={follow}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[size, { transform }, touchAction(view.scale)]}
        />
      </View>
      <View style={styles.tools}>
        <IconButton
          icon={ZoomOut}
          label={t('zoomOut')}
          disabled={view.scale === 1}
          onPress={() => setView(zoomed(view, 1 / STEP, box))}
        />
        <IconButton
          icon={ZoomIn}
          label={t('zoomIn')}
          disabled={view.scale === MAX_SCALE}
          onPress={() => setView(zoomed(view, STEP, box))}
        />
        <IconButton icon={RotateCw} label={t('rotate')} onPress={() => setTurns(turns + 1)} />
      </View>
    </View>
  );
}

/** Stops a phone's browser from zooming or scrolling the page under the gesture. */
const touchAction = (scale: number): object => ({ touchAction: scale > 1 ? 'none' : 'pan-y' });

export function Thumbnail({ uri, label, size = SIZE.row }: { uri: string; label: string; size?: number }) {
  return (
    <Image accessible aria-label={label} source={{ uri }} style={[useStyles().viewer, { width: size, height: size }]} />
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { backgroundColor: colors.pressed, borderRadius: SIZE.radius, overflow: 'hidden' },
  fill: { flex: 1, minHeight: 200 },
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  // Upright, since a receipt is tall and leaves room beside it.
  tools: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SIZE.radius,
    backgroundColor: colors.surface,
  },
}));
