import { StyleSheet, View } from 'react-native';
import { Stack, type StackProps } from './layout';
import { useColors } from './theme';
import type { Tone } from './tokens';

const STROKE = 1.5;

interface FrameProps extends StackProps {
  tone?: Tone;
  /** The length of each mark. */
  mark?: number;
}

/** A viewfinder's corners, around the one thing that a screen is about. */
export function Frame({ tone = 'accent', mark = 10, pad = 16, children, ...rest }: FrameProps) {
  const borderColor = useColors()[tone];
  return (
    <Stack pad={pad} {...rest}>
      {children}
      {Object.entries(corners).map(([name, corner]) => (
        <View key={name} style={[styles.mark, corner, { borderColor, width: mark, height: mark }]} />
      ))}
    </Stack>
  );
}

/** The app's mark: a shutter in a viewfinder. */
export function Logo({ size = 28 }: { size?: number }) {
  const shutter = 2 * Math.round(size / 5.5);
  return (
    <Frame aria-hidden tone="text" mark={size / 4} pad={0} width={size} height={size} align="center" justify="center">
      <View style={{ width: shutter, height: shutter, borderRadius: shutter, backgroundColor: useColors().accent }} />
    </Frame>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute', pointerEvents: 'none' } });

const corners = StyleSheet.create({
  topLeft: { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE },
  topRight: { top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE },
  bottomLeft: { bottom: 0, left: 0, borderBottomWidth: STROKE, borderLeftWidth: STROKE },
  bottomRight: { bottom: 0, right: 0, borderBottomWidth: STROKE, borderRightWidth: STROKE },
});
