import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { closingTitle } from '@set-defteri/domain/closings';
import type { Contents } from './contents';
import { drawAdvances, drawExpenses } from './lines';
import { joined, Paper } from './paper';
import { drawReceipts } from './receipt-pages';
import type { PrintOf } from './receipt-prints';
import { drawSignatures, drawSummary } from './summary';

async function* drawClosing(paper: Paper, contents: Contents, printOf: PrintOf): AsyncGenerator<void> {
  paper.turnPage();
  yield;
  drawSummary(paper, contents);
  yield;
  yield* drawAdvances(paper, contents);
  yield* drawExpenses(paper, contents);
  drawSignatures(paper, contents);
  yield* drawReceipts(paper, contents, printOf);
}

async function* bytesOf(contents: Contents, printOf: PrintOf) {
  const { closing, person, project, language, words } = contents;
  const title = joined(closingTitle(closing, language), person, project);
  const info = { Title: title, Creator: 'Set Defteri', CreationDate: new Date(closing.closedAt) };
  const paper = new Paper({ info, lang: language }, { text: title, pageWord: words.page });

  for await (const _ of drawClosing(paper, contents, printOf)) {
    const finished = paper.pdf.read();
    if (finished) yield finished;
    await letOthersRun();
  }
  paper.pdf.end();
  yield* paper.pdf;
}

/** It is drawn a line at a time, and only as fast as it is read: pdfkit itself would neither pause nor wait. */
export const closingPdf = (contents: Contents, printOf: PrintOf): Readable =>
  Readable.from(bytesOf(contents, printOf), { objectMode: false });
