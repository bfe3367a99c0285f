import { axisFor, formatTick, type Span } from '@set-defteri/domain/analytics';
import { useState, type ComponentType } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useFormat } from '../../../core/i18n';
import { makeStyles, Row, SIZE, Text, TYPE, type TextProps } from '../../../ui';
import { Drawing } from './drawing';
import { MARGIN, type MarksProps } from './marks';

const HEIGHT = 132;
const DATE_WIDTH = 56;
/** How many spans may lie between two dates, so that a line's dates fall on one weekday. */
const STRIDES = [1, 2, 7];

const AxisText = (props: TextProps) => <Text variant="count" tone="muted" maxFontSizeMultiplier={1} {...props} />;

function Dates({ spans, slot }: Pick<MarksProps, 'spans' | 'slot'>) {
  const styles = useStyles();
  const { shortDay } = useFormat();
  const stride = STRIDES.find((count) => count * slot >= DATE_WIDTH - 8) ?? 14;
  return spans.map(
    ({ from }, index) =>
      (spans.length - 1 - index) % stride === 0 && (
        <AxisText key={from} align="center" style={[styles.date, { left: (index + 0.5) * slot - DATE_WIDTH / 2 }]}>
          {shortDay(from)}
        </AxisText>
      ),
  );
}

interface PlotProps {
  label: string;
  spans: Span[];
  picked: number;
  Marks: ComponentType<MarksProps>;
  /** A finger picks a span by sliding over it, and a mouse by pointing at it. */
  onPick: (index: number) => void;
  onClick: () => void;
}

/** The axes of a chart over time, around its line or its bars. */
export function Plot({ label, spans, picked, Marks, onPick, onClick }: PlotProps) {
  const styles = useStyles();
  const { language } = useFormat();
  const [width, setWidth] = useState(0);
  const axis = axisFor(spans.map(({ amount }) => amount));
  const slot = width / spans.length;
  const stepHeight = HEIGHT / (axis.ticks.length - 1);

  const pickAt = (x: number) => slot > 0 && onPick(Math.max(0, Math.min(spans.length - 1, Math.floor(x / slot))));
  const slide = ({ nativeEvent }: GestureResponderEvent) => void pickAt(nativeEvent.locationX);

  return (
    <Row accessible role="img" aria-label={label} gap={8} align="start" style={styles.plot}>
      <View style={styles.ticks}>
        {axis.ticks.map((tick) => (
          <AxisText key={tick}>{formatTick(tick, language)}</AxisText>
        ))}
      </View>
      <View style={styles.field} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={[styles.picked, { left: picked * slot, width: slot }]} />
        {axis.ticks.map((tick) => (
          <View key={tick} style={tick === 0 ? styles.zero : styles.rule} />
        ))}
        {slot > 0 && (
          <>
            <Drawing style={styles.marks}>
              <Marks {...{ spans, picked, axis, slot, stepHeight }} />
            </Drawing>
            <Dates {...{ spans, slot }} />
          </>
        )}
        <View
          testID="plot"
          style={styles.glass}
          onStartShouldSetResponder={() => true}
          onResponderGrant={slide}
          onResponderMove={slide}
          onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && pickAt(nativeEvent.offsetX)}
          onPointerUp={({ nativeEvent }) =>
            nativeEvent.pointerType === 'mouse' && nativeEvent.button === 0 && onClick()
          }
        />
      </View>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: { paddingLeft: SIZE.gutter, paddingRight: 24, paddingTop: 12, paddingBottom: 36, userSelect: 'none' },
  ticks: {
    height: HEIGHT + TYPE.count.lineHeight,
    marginVertical: -TYPE.count.lineHeight / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  field: { flex: 1, height: HEIGHT, justifyContent: 'space-between' },
  rule: { height: 1, backgroundColor: colors.line },
  zero: { height: 1, backgroundColor: colors.outline },
  picked: { position: 'absolute', height: HEIGHT, backgroundColor: colors.wash },
  marks: { position: 'absolute', inset: -MARGIN },
  date: { position: 'absolute', top: HEIGHT + 8, width: DATE_WIDTH },
  glass: { position: 'absolute', inset: 0, cursor: 'pointer', touchAction: 'pan-y' },
}));
