import { addressOf, columnLetter } from '@set-defteri/domain/templates';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import { Icon, Text, Touchable, type Tone } from '../../../ui';
import { sized, useGridStyles } from './grid-styles';
import type { Overlay } from './overlay';
import { isLineRow, type Piece, type SheetLayout } from './sheet-layout';
import { strings } from './strings';
import type { Draft } from './use-draft';

export interface GridProps {
  draft: Draft;
  layout: SheetLayout;
  overlay: Overlay;
  /** As a report would leave it, with the form's sample lines gone. */
  filled: boolean;
}

function SheetCell({ draft, layout, overlay, filled, row, piece }: GridProps & { row: number; piece: Piece }) {
  const t = useStrings(strings);
  const styles = useGridStyles();
  const { mapping, picking } = draft;
  const { top, left: column } = piece;
  const address = addressOf({ row: top, column });
  const [own, laid] = [layout.cellAt({ row: top, column }), overlay.get(address)];
  const inLines = isLineRow(mapping, row);
  const columnUse = mapping.columns[columnLetter(column)];
  const use = mapping.cells[address] ?? (inLines ? columnUse : undefined);

  function content(): { text: string; tone: Tone; isFigure?: boolean; bold?: boolean } {
    if (laid) return { ...laid, tone: laid.unsure ? 'warning' : 'accent', bold: !filled };
    if (own?.formula) return { text: t('formula'), tone: 'muted', isFigure: true };
    const text = use && filled ? '' : (own?.text ?? '');
    return { text, tone: use ? 'muted' : 'text', isFigure: own?.number !== undefined, bold: own?.bold };
  }

  function press() {
    const inTable = (inLines || isHeader) && (columnUse ?? layout.titleOf(mapping, column));
    if (picking) draft.setRow(picking, row);
    else draft.open(inTable && !mapping.cells[address] ? { kind: 'column', column } : { kind: 'cell', address });
  }

  const isHeader = row >= mapping.headerRow && row < mapping.startRow;
  const { text, tone, isFigure, bold } = content();
  return (
    <Touchable
      aria-label={[address, text].filter(Boolean).join(': ')}
      // The keyboard reaches the line rows through their columns' heads.
      tabIndex={inLines || row > top ? -1 : 0}
      onPress={press}
      style={[
        styles.cell,
        sized(piece),
        row < piece.bottom && styles.continued,
        own?.shaded && styles.shaded,
        use && (use.unsure && !filled ? styles.doubted : styles.mapped),
      ]}
    >
      {row === top && laid?.unsure && <Icon icon={CircleQuestion} size={14} tone={tone} />}
      {row === top && text !== '' && (
        <Text
          variant={isFigure ? 'count' : bold ? 'small' : 'caption'}
          tone={tone}
          align={isFigure ? 'right' : 'left'}
          lines={2}
          grow
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

export function SheetRow({ row, ...grid }: GridProps & { row: number }) {
  const t = useStrings(strings);
  const styles = useGridStyles();
  const { mapping, picking, isBlank, setRow, open } = grid.draft;
  const inLines = !isBlank && isLineRow(mapping, row);
  const doubted = inLines && mapping.rowsUnsure;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('row', { row })}
        onPress={() => (picking ? setRow(picking, row) : open({ kind: 'row', row }))}
        style={[styles.edge, styles.number, inLines && styles.lineNumber, doubted && styles.doubtedNumber]}
      >
        <Text variant="count" tone={doubted ? 'warning' : inLines ? 'accent' : 'muted'}>
          {row}
        </Text>
        {doubted && row === mapping.startRow && <Icon icon={CircleQuestion} size={14} tone="warning" />}
      </Touchable>
      {grid.layout.piecesOf(row).map((piece) => (
        <SheetCell key={piece.left} row={row} piece={piece} {...grid} />
      ))}
    </View>
  );
}
