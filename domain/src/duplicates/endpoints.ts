import * as z from 'zod';
import { endpoint } from '../api';
import { Id } from '../text';
import { Certainty, Paper } from './matching';

export const MAX_PAPERS_CHECKED = 500;

export const checkDuplicates = endpoint({
  method: 'POST',
  path: '/projects/:projectId/duplicates',
  summary: 'Ask whether anyone in the crew has entered these documents, without learning who or what',
  params: z.object({ projectId: Id }),
  body: z.object({ papers: z.array(Paper).max(MAX_PAPERS_CHECKED, 'list_too_long') }),
  /** By each paper's id. One with no match is left out. */
  reply: z.object({ matches: z.record(z.string(), Certainty) }),
});
