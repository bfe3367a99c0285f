import escape from 'escape-html';

export interface Markup {
  readonly markup: string;
}
type Piece = string | Markup | undefined | Piece[];

function markupOf(piece: Piece = ''): string {
  if (Array.isArray(piece)) return piece.map(markupOf).join('');
  return typeof piece === 'string' ? escape(piece) : piece.markup;
}

/** Text put into it stays text. */
export const html = (strings: TemplateStringsArray, ...pieces: Piece[]): Markup => ({
  markup: String.raw({ raw: strings }, ...pieces.map(markupOf)),
});
