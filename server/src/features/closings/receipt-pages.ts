import type { Expense } from '@set-defteri/domain/books';
import { formatNumericDay } from '@set-defteri/domain/calendar';
import { grossOf, type ReportLine } from '@set-defteri/domain/templates';
import type { Contents } from './contents';
import { joined, PAGE, type Paper } from './paper';
import type { Print, PrintOf } from './receipt-prints';

// Two by two, which prints a till receipt at about its own size.
const ACROSS = 2;
const PER_PAGE = 4;
const GAP = 16;
const LABEL_HEIGHT = 28;
const CELL = { width: (PAGE.width - GAP) / ACROSS, height: (PAGE.bottom - PAGE.top - GAP) / (PER_PAGE / ACROSS) };

type Receipt = ReportLine<Expense> & { print: Print };

function drawReceipt(paper: Paper, receipt: Receipt, index: number, { words, money }: Contents): void {
  const { number, expense, category, print } = receipt;
  const { width } = CELL;
  const x = PAGE.left + (index % ACROSS) * (width + GAP);
  const top = PAGE.top + Math.floor(index / ACROSS) * (CELL.height + GAP);
  const isPdf = expense.receipt?.mediaType === 'application/pdf';
  const details = joined(formatNumericDay(expense.date), isPdf && words.firstPage, expense.merchant || category);

  paper.rule({ x, y: top, width }, true);
  paper.write(`${words.line} ${number}`, 'strong', { x, y: top + 4, width });
  const y = paper.write(money(grossOf(receipt)), 'strong', { x, y: top + 4, width, align: 'right' });
  paper.write(details, 'note', { x, y, width, overflow: 'cut' });

  const height = CELL.height - LABEL_HEIGHT;
  if (typeof print === 'string') {
    paper.box({ x, y: top + LABEL_HEIGHT, width }, height);
    paper.write(words[print], 'note', { x, y: top + CELL.height / 2, width, align: 'center' });
  } else {
    paper.pdf.image(print, x, top + LABEL_HEIGHT, { fit: [width, height], align: 'center' });
  }
}

/** Each receipt under its line's number. Only one page's pictures are in memory at a time. */
export async function* drawReceipts(paper: Paper, contents: Contents, printOf: PrintOf): AsyncGenerator<void> {
  const lines = contents.lines.filter(({ expense }) => expense.receipt);
  for (let start = 0; start < lines.length; start += PER_PAGE) {
    const onPage = lines.slice(start, start + PER_PAGE);
    const receipts = await Promise.all(onPage.map(async (line) => ({ ...line, print: await printOf(line.expense) })));
    paper.turnPage();
    receipts.forEach((receipt, index) => drawReceipt(paper, receipt, index, contents));
    yield;
  }
}
