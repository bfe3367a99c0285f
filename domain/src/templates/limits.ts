import * as z from 'zod';

export const TEMPLATE_LIMITS = {
  bytes: 5 * 1024 * 1024,
  unpackedBytes: 100 * 1024 * 1024,
  cells: 2_000_000,
  /** XML tags and attributes outside the cells: styles, merges, names and drawings. */
  nodes: 1_000_000,
  columns: 64,
};

export const MAX_REPORT_LINES = 200_000;

/** Why a file cannot be a template. One with `no_line_table` can still be mapped by hand. */
export const TemplateRefusal = z.enum([
  'template_too_large',
  'template_unpacks_too_large',
  'template_old_format',
  'template_password_protected',
  'template_has_macros',
  'template_not_xlsx',
  'template_damaged',
  'no_line_table',
]);
export type TemplateRefusal = z.infer<typeof TemplateRefusal>;

/** Why no report was written. Trying again would not help. */
export const WritingRefusal = z.enum(['too_many_lines', 'mapping_unusable', 'total_mismatch']);
export type WritingRefusal = z.infer<typeof WritingRefusal>;
