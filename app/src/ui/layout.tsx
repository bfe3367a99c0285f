import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors, useWide } from './theme';
import type { Space } from './tokens';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY = { start: 'flex-start', center: 'center', end: 'flex-end', between: 'space-between' } as const;

export interface StackProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  padX?: Space;
  padY?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes the room that its parent has left, or that many shares of it. */
  grow?: boolean | number;
  width?: ViewStyle['width'];
  height?: ViewStyle['height'];
}

/** Children from top to bottom. */
export function Stack({
  gap,
  pad,
  padX = pad,
  padY = pad,
  align,
  justify,
  grow,
  width,
  height,
  style,
  ...rest
}: StackProps) {
  const layout: ViewStyle = {
    gap,
    width,
    height,
    paddingHorizontal: padX,
    paddingVertical: padY,
    alignItems: align && ALIGN[align],
    justifyContent: justify && JUSTIFY[justify],
    flex: grow ? Number(grow) : undefined,
  };
  return <View style={[layout, style]} {...rest} />;
}

/** Children from left to right. */
export function Row({ wrap, align = 'center', style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...rest} />
  );
}

interface ColumnsProps extends Pick<StackProps, 'gap' | 'align'> {
  /** Each child's share of the width. Equal by default. */
  shares?: number[];
  children: ReactNode;
}

// One tree for both arrangements, so that turning a tablet loses nothing typed.
function Split({ across, shares = [], gap, align = 'start', children }: ColumnsProps & { across: boolean }) {
  return (
    <Stack gap={gap} align={across ? align : 'stretch'} style={across && { flexDirection: 'row' }}>
      {Children.map(children, (child, index) => child && <Stack grow={across && (shares[index] ?? 1)}>{child}</Stack>)}
    </Stack>
  );
}

/** Children side by side at any width. */
export const Columns = ({ gap = 12, ...rest }: ColumnsProps) => <Split across gap={gap} {...rest} />;

/** Children side by side on a desk, and one under the other on a phone. */
export function Panes({ gap, ...rest }: ColumnsProps) {
  const wide = useWide();
  return <Split across={wide} gap={gap ?? (wide ? 32 : 24)} {...rest} />;
}

export function Divider({ vertical }: { vertical?: boolean }) {
  return (
    <View
      style={[{ alignSelf: 'stretch', backgroundColor: useColors().line }, vertical ? { width: 1 } : { height: 1 }]}
    />
  );
}
