import type { TemplateRefusal, WritingRefusal } from '@set-defteri/domain/templates';

/** A file or a report that cannot be handled, however often it is tried. The message quotes nothing of its content. */
export class WorkbookRefusal extends Error {
  override readonly name = 'WorkbookRefusal';
  readonly code: TemplateRefusal | WritingRefusal;

  constructor(code: TemplateRefusal | WritingRefusal, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}

/** Whatever a parser throws at a user's file means that the file is damaged. */
export function orDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    throw cause instanceof WorkbookRefusal ? cause : new WorkbookRefusal('template_damaged', { cause });
  }
}
