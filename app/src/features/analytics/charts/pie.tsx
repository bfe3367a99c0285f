import type { Share } from '@set-defteri/domain/analytics';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type NativeTouchEvent } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { SERIES, Touchable, useColors, useScheme } from '../../../ui';
import { Drawing } from './drawing';

const RADIUS = 100;
const HOLE = 76;

/** The largest shares have a colour each, and the rest share a grey. */
export function useShareColor(): (rank: number) => string {
  const series = SERIES[useScheme()];
  const { outline } = useColors();
  return (rank) => series[rank] ?? outline;
}

/** Slices run clockwise from the top. The library's own reckoning goes wrong in a browser once the page has scrolled. */
function shareAt(shares: Share[], { locationX, locationY }: NativeTouchEvent): Share | undefined {
  let turn = (Math.atan2(locationX - RADIUS, RADIUS - locationY) / (2 * Math.PI) + 1) % 1;
  return shares.find(({ fraction }) => (turn -= fraction) < 0);
}

interface PieProps {
  shares: Share[];
  onPress: (share: Share) => void;
  onPressMiddle: () => void;
  /** In the middle. */
  children: ReactNode;
}

export function Pie({ shares, onPress, onPressMiddle, children }: PieProps) {
  const { surface, line } = useColors();
  const colorOf = useShareColor();
  const touched = useRef<Share>(undefined);
  const rest = shares.slice(SERIES.dark.length).reduce((sum, { fraction }) => sum + fraction, 0);
  const slices = [...shares.slice(0, SERIES.dark.length).map(({ fraction }) => fraction), rest]
    .filter((value) => value > 0)
    .map((value, rank) => ({ value, color: colorOf(rank) }));

  return (
    <View style={styles.pie}>
      {/* The rows under the pie do the same for a keyboard and a screen reader. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="pie"
        onPressIn={({ nativeEvent }) => (touched.current = shareAt(shares, nativeEvent))}
        onPress={() => touched.current && onPress(touched.current)}
      >
        <Drawing>
          <PieChart
            donut
            data={slices.length > 0 ? slices : [{ value: 1, color: line }]}
            radius={RADIUS}
            innerRadius={HOLE}
            innerCircleColor={surface}
            strokeColor={surface}
            strokeWidth={2}
          />
        </Drawing>
      </Pressable>
      <Touchable style={styles.middle} onPress={onPressMiddle}>
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pie: { alignItems: 'center', justifyContent: 'center', paddingVertical: 20 },
  middle: {
    position: 'absolute',
    width: 2 * HOLE,
    height: 2 * HOLE,
    borderRadius: HOLE,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
