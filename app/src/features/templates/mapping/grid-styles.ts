import type { TextStyle, ViewStyle } from 'react-native';
import { makeStyles, SIZE, TYPE } from '../../../ui';
import type { Piece } from './sheet-layout';

/** A narrow form stretches to fill a desk, with its columns in proportion. */
export const sized = ({ width }: Piece): ViewStyle => ({ width, flexGrow: width });

const CELL_PADDING = 4;

/** For text that runs on over the next cells, which still take the taps. */
export const spilt = (room: number): TextStyle => ({
  position: 'absolute',
  width: room - 2 * CELL_PADDING,
  maxWidth: room,
  pointerEvents: 'none',
});

export const useGridStyles = makeStyles((colors) => {
  const ruled = { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.line };
  return {
    sheet: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
    heads: { flexDirection: 'row', minHeight: SIZE.target },
    row: { flexDirection: 'row', height: SIZE.target },
    edge: { ...ruled, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ground },
    number: { width: SIZE.target, borderLeftWidth: 2 },
    lineNumber: { borderLeftColor: colors.accent },
    doubtedNumber: { borderLeftColor: colors.warning },
    head: { justifyContent: 'flex-start', gap: 2, paddingHorizontal: 2, paddingVertical: 6 },
    mappedHead: { borderBottomColor: colors.accent },
    doubtedHead: { borderBottomColor: colors.warning },
    cell: {
      ...ruled,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingHorizontal: CELL_PADDING,
      backgroundColor: colors.surface,
    },
    words: { fontSize: TYPE.small.fontSize, lineHeight: TYPE.small.lineHeight },
    spilling: { zIndex: 1, borderRightColor: 'transparent' },
    continued: { borderBottomWidth: 0 },
    shaded: { backgroundColor: colors.pressed },
    mapped: { backgroundColor: colors.wash },
    doubted: { backgroundColor: colors.warningWash },
    gap: { flexDirection: 'row', justifyContent: 'flex-start', gap: 20, height: SIZE.target, paddingLeft: 14 },
  };
});
