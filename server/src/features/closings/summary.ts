import { formatInstant } from '@set-defteri/domain/calendar';
import { closingSumsOf, remainderAfter, SUM_NAMES } from '@set-defteri/domain/closings';
import { negate } from '@set-defteri/domain/money';
import type { Contents } from './contents';
import { PAGE, type Paper } from './paper';

const HALF = 245;
const SIGNATURE = { height: 96, gap: 12, padding: 8 };

function drawParticulars(paper: Paper, { closing, project, person, nameOf, language, words }: Contents): number {
  const particulars = {
    [words.person]: person,
    [words.project]: project,
    [words.date]: formatInstant(closing.closedAt, language),
    [words.closedBy]: nameOf(closing.closedByMembershipId),
  };
  const place = { x: PAGE.left, y: paper.y + 4, width: HALF };
  for (const [label, value] of Object.entries(particulars)) {
    place.y = paper.write(label, 'note', place);
    place.y = paper.write(value, label === words.person ? 'heading' : 'body', place) + 8;
  }
  return place.y - 8;
}

function drawSums(paper: Paper, { closing, covered, language, words, money }: Contents): number {
  const place = { x: PAGE.left + PAGE.width - HALF, y: paper.y, width: HALF };
  for (const { name, amount, isTotal } of closingSumsOf(covered, closing)) {
    const style = isTotal ? 'strong' : 'body';
    if (isTotal) paper.rule(place, name === 'remainder');
    place.y += 4;
    paper.write(SUM_NAMES[name][language], style, place);
    place.y = paper.write(money(amount), style, { ...place, align: 'right' }) + 4;
  }
  return covered.spent.company ? paper.write(words.companyNote, 'note', place) : place.y;
}

/** Whose closing it is, beside its whole arithmetic. */
export function drawSummary(paper: Paper, contents: Contents): void {
  const { closing, words } = contents;
  const place = { x: PAGE.left, y: paper.y, width: PAGE.width };
  paper.write(words.title, 'title', place);
  place.y = paper.write(`${words.number} ${closing.number}`, 'title', { ...place, align: 'right' }) + 8;
  paper.rule(place, true);
  paper.y = place.y + 10;
  paper.y = Math.max(drawParticulars(paper, contents), drawSums(paper, contents));
}

/** It restates the result, so that signatures which fall on a later page still sign for something. */
function declarationOf({ closing, covered, lines, words, money }: Contents): string {
  const remainder = remainderAfter(covered, closing);
  return [
    words.covers(lines.length),
    closing.cashReturned > 0 && words.returned(money(closing.cashReturned)),
    closing.cashPaidOut > 0 && words.paidOut(money(closing.cashPaidOut)),
    remainder > 0 && words.carried(money(remainder)),
    remainder < 0 && words.owed(money(negate(remainder))),
    remainder === 0 && words.even,
  ]
    .filter(Boolean)
    .join(' ');
}

export function drawSignatures(paper: Paper, contents: Contents): void {
  const { closing, person, nameOf, words } = contents;
  const { height, gap, padding } = SIGNATURE;
  const declaration = declarationOf(contents);
  paper.y += 24;
  if (!paper.hasRoomFor(paper.heightOf(declaration, 'body', PAGE) + gap + height)) paper.turnPage();
  const top = paper.write(declaration, 'body', { x: PAGE.left, y: paper.y, width: PAGE.width }) + gap;

  const signers = Object.entries({
    [words.person]: person,
    [words.closedBy]: nameOf(closing.closedByMembershipId),
    [words.approvedBy]: '',
  });
  const width = (PAGE.width + gap) / signers.length - gap;
  for (const [index, [role, name]] of signers.entries()) {
    const x = PAGE.left + index * (width + gap);
    const inside = { x: x + padding, y: top + padding, width: width - 2 * padding };
    paper.box({ x, y: top, width }, height);
    paper.write(name, 'strong', { ...inside, y: paper.write(role, 'note', inside) });
    paper.write(words.signature, 'note', { ...inside, y: top + height - 2 * padding });
  }
}
