import { columnLetter, columnNumber, positionOf } from '@set-defteri/domain/templates';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import { Icon, Row, SIZE, Text, Touchable } from '../../../ui';
import { SheetRow, type GridProps } from './grid-row';
import { sized, useGridStyles } from './grid-styles';
import { useColumnName } from './overlay';
import { layOut, type Piece } from './sheet-layout';
import { strings } from './strings';
import type { Draft } from './use-draft';

/** A form whose top is longer than a screen opens at its table. */
const ROWS_ABOVE_LINES = 9;

function ColumnHead({ draft, piece }: { draft: Draft; piece: Piece }) {
  const t = useStrings(strings);
  const styles = useGridStyles();
  const nameOf = useColumnName();
  const letter = columnLetter(piece.left);
  const use = draft.mapping.columns[letter];
  const tone = use?.unsure ? 'warning' : 'accent';
  const spoken = [t('column', { letter }), use ? nameOf(use) : t('unmapped'), use?.unsure && t('unsure')];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(': ')}
      disabled={draft.picking !== null}
      onPress={() => draft.open({ kind: 'column', column: piece.left })}
      style={[
        styles.edge,
        styles.head,
        sized(piece),
        use && (use.unsure ? [styles.doubted, styles.doubtedHead] : [styles.mapped, styles.mappedHead]),
      ]}
    >
      <Row gap={4}>
        <Text variant="count" tone="muted">
          {letter}
        </Text>
        {use?.unsure && <Icon icon={CircleQuestion} size={14} tone={tone} />}
      </Row>
      {use ? (
        <Text variant="small" tone={tone} align="center" lines={2}>
          {nameOf(use)}
        </Text>
      ) : (
        <Icon icon={Plus} size={14} tone="muted" />
      )}
    </Touchable>
  );
}

function Gap({ count, onPress }: { count: number; onPress?: () => void }) {
  const t = useStrings(strings);
  const styles = useGridStyles();
  return (
    <Touchable disabled={!onPress} onPress={onPress} style={[styles.edge, styles.gap]}>
      <Icon icon={ChevronsUpDown} size={16} tone="muted" />
      <Text variant="caption">{t('foldedRows', { count })}</Text>
    </Touchable>
  );
}

/** The layout again, with room for the overlay and the columns' names. */
function useFittedLayout({ draft: { mapping }, layout: { sheet }, overlay }: GridProps) {
  const nameOf = useColumnName();
  return useMemo(() => {
    const laid = [...overlay].map(([address, text]) => ({ ...positionOf(address), ...text }));
    for (const [letter, use] of Object.entries(mapping.columns))
      laid.push({ row: mapping.startRow, column: columnNumber(letter), text: nameOf(use) });
    return layOut(sheet, laid);
  }, [sheet, mapping, overlay, nameOf]);
}

/** The sheet as Excel lays it out, under a pinned line that names what each column takes. */
export function Grid(props: GridProps) {
  const { draft } = props;
  const layout = useFittedLayout(props);
  const styles = useGridStyles();
  const [folded, setFolded] = useState(true);
  const unfold = () => setFolded(false);
  const rows = layout.rowsOf(draft.mapping, folded && !draft.picking);
  return (
    <ScrollView horizontal testID="form-grid" style={styles.sheet} contentContainerStyle={{ flexGrow: 1 }}>
      <View style={{ flexGrow: 1, width: layout.width + SIZE.target }}>
        <View style={styles.heads}>
          <View style={[styles.edge, styles.number]} />
          {layout.piecesOf(draft.isBlank ? 0 : draft.mapping.startRow).map((piece) => (
            <ColumnHead key={piece.left} draft={draft} piece={piece} />
          ))}
        </View>
        <FlatList
          data={rows}
          getItemLayout={(_, index) => ({ index, length: SIZE.target, offset: index * SIZE.target })}
          initialScrollIndex={Math.max(0, rows.indexOf(draft.mapping.startRow) - ROWS_ABOVE_LINES)}
          keyExtractor={(row) => String(typeof row === 'number' ? row : row.first)}
          initialNumToRender={24}
          windowSize={3}
          renderItem={({ item: row }) =>
            typeof row === 'number' ? (
              <SheetRow row={row} {...props} layout={layout} />
            ) : (
              <Gap count={row.last - row.first + 1} onPress={row.unfolds ? unfold : undefined} />
            )
          }
        />
      </View>
    </ScrollView>
  );
}
