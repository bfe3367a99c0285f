import type { ViewStyle } from 'react-native';
import { makeStyles, SIZE } from '../../../ui';
import type { Piece } from './sheet-layout';

/** A narrow form stretches to fill a desk, with its columns in proportion. */
export const sized = ({ width }: Piece): ViewStyle => ({ width, flexGrow: width });

export const useGridStyles = makeStyles((colors) => {
  const ruled = { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.line };
  return {
    sheet: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
    row: { flexDirection: 'row', minHeight: SIZE.target },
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
      paddingHorizontal: 6,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    continued: { borderBottomWidth: 0 },
    shaded: { backgroundColor: colors.pressed },
    mapped: { backgroundColor: colors.wash },
    doubted: { backgroundColor: colors.warningWash },
    gap: { flexDirection: 'row', justifyContent: 'flex-start', gap: 20, minHeight: SIZE.target, paddingLeft: 14 },
  };
});
