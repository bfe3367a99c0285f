import * as z from 'zod';
import { endpoint } from '../api';
import type { Closing } from '../books';
import { fileStem, Id, type Language } from '../text';

export type ClosingFailure = 'closing_undone';

export const downloadClosing = endpoint({
  method: 'GET',
  path: '/projects/:projectId/closings/:closingId/pdf',
  summary: "Fetch a closing as an A4 PDF with its receipts, in the caller's language",
  params: z.object({ projectId: Id, closingId: Id }),
  reply: { file: true },
});

const TITLES: Record<Language, string> = { tr: 'Avans kapama', en: 'Advance closing' };

export const closingTitle = ({ number }: Closing, language: Language): string => `${TITLES[language]} ${number}`;

export const closingFileName = (closing: Closing, person: string, language: Language): string =>
  `${fileStem([closingTitle(closing, language), person])}.pdf`;
