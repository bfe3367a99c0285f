import { addressOf, columnLetter } from '@set-defteri/domain/templates';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import { Icon, Text, Touchable, type Tone } from '../../../ui';
import { sized, spilt, useGridStyles } from './grid-styles';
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

interface CellProps extends GridProps {
  row: number;
  piece: Piece;
  /** The width of the empty cells to its right, over which a long label runs on as in Excel. */
  spare: number;
}

function SheetCell({ draft, layout, overlay, filled, row, piece, spare }: CellProps) {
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
    const isHeader = row >= mapping.headerRow && row < mapping.startRow;
    const inTable = (inLines || isHeader) && (columnUse ?? layout.titleOf(mapping, column));
    if (picking) draft.setRow(picking, row);
    else draft.open(inTable && !mapping.cells[address] ? { kind: 'column', column } : { kind: 'cell', address });
  }

  const { text, tone, isFigure, bold } = content();
  const spills = spare > 0 && text !== '' && !isFigure && !use && piece.left === piece.right;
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
        spills && styles.spilling,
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
          maxFontSizeMultiplier={1.2}
          style={[!isFigure && styles.words, spills && spilt(piece.width + spare)]}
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
  const pieces = grid.layout.piecesOf(row);

  function emptyFrom(index: number): number {
    const piece = pieces[index];
    if (!piece) return 0;
    const at = { row: piece.top, column: piece.left };
    const own = grid.layout.cellAt(at);
    return own?.text || own?.formula || grid.overlay.has(addressOf(at)) ? 0 : piece.width + emptyFrom(index + 1);
  }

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
      {pieces.map((piece, index) => (
        <SheetCell key={piece.left} row={row} piece={piece} spare={emptyFrom(index + 1)} {...grid} />
      ))}
    </View>
  );
}
