import type { Axis, Span } from '@set-defteri/domain/analytics';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { useColors } from '../../../ui';

/** Around the axis, so that a dot on its edge is drawn whole. */
export const MARGIN = 12;

const BAR_SHARE = 0.6;

export interface MarksProps {
  spans: Span[];
  picked: number;
  axis: Axis;
  /** The width of one span. */
  slot: number;
  /** The distance between two ticks. */
  stepHeight: number;
}

const scaleOf = ({ spans, axis: { top, bottom, step }, slot, stepHeight }: MarksProps) => ({
  width: slot * spans.length + 2 * MARGIN,
  height: (top / step) * stepHeight,
  maxValue: top,
  mostNegativeValue: bottom,
  stepValue: step,
  stepHeight,
  noOfSections: top / step,
  noOfSectionsBelowXAxis: Math.abs(bottom / step),
  yAxisExtraHeight: MARGIN,
  endSpacing: 0,
  disableScroll: true,
  // Its own axes overflow their box, and put the dates on the zero line, across the refunds.
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  // It runs its timers even where nothing is animated.
  animationDuration: 0,
});

export function Line(props: MarksProps) {
  const { spans, picked, slot } = props;
  const { accent } = useColors();
  return (
    <LineChart
      {...scaleOf(props)}
      data={spans.map(({ amount }, index) => ({ value: amount, hideDataPoint: index !== picked }))}
      initialSpacing={MARGIN + slot / 2}
      spacing={slot}
      color={accent}
      thickness={1.75}
      dataPointsColor={accent}
      dataPointsRadius={4}
    />
  );
}

export function Bars(props: MarksProps) {
  const { spans, picked, slot } = props;
  const { accent, outline } = useColors();
  const gap = slot * (1 - BAR_SHARE);
  // A margin, because a browser would apply `initialSpacing` twice.
  return (
    <View style={{ marginLeft: MARGIN + gap / 2 }}>
      <BarChart
        {...scaleOf(props)}
        data={spans.map(({ amount }, index) => ({ value: amount, frontColor: index === picked ? accent : outline }))}
        initialSpacing={0}
        spacing={gap}
        barWidth={slot * BAR_SHARE}
        disablePress
      />
    </View>
  );
}
