import { isOwner } from '@set-defteri/domain/books';
import {
  checkDuplicates,
  findDuplicates,
  MAX_PAPERS_CHECKED,
  Paper,
  type Certainty,
} from '@set-defteri/domain/duplicates';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useEndpoint } from '../../core/services';
import { useOpenProject } from '../../core/shell';

export interface Suspicion {
  certainty: Certainty;
  /** An expense or a draft. Absent where the twin is not this person's to see. */
  twinId?: string;
}

const NONE: Paper[] = [];

const isWorthAsking = (paper: Paper) =>
  Boolean(paper.receipt ?? paper.amount ?? (paper.ettn || paper.documentNumber)) && Paper.safeParse(paper).success;

/**
 * Looks for each paper's twin in the open project and among `drafts`. The server is asked about the expenses that
 * this device lacks; with no connection, only what is here counts. Memoise both lists.
 */
export function useSuspicions(papers: Paper[], drafts = NONE) {
  const { project, me, books, complete } = useOpenProject();
  const found = useMemo(() => findDuplicates(papers, [...books.expenses.values(), ...drafts]), [papers, books, drafts]);

  const asked = isOwner(me) && complete ? NONE : papers.filter(isWorthAsking).slice(0, MAX_PAPERS_CHECKED);
  const { data, isFetching } = useEndpoint(
    checkDuplicates,
    { params: { projectId: project.id }, body: { papers: asked } },
    asked.length > 0 ? { placeholderData: keepPreviousData } : { enabled: false },
  );

  function suspicionOf(id: string): Suspicion | undefined {
    const here = found[papers.findIndex((paper) => paper.id === id)];
    const there = data?.matches[id];
    if (here && (here.certainty === 'certain' || there !== 'certain'))
      return { certainty: here.certainty, twinId: here.of.id };
    return there && { certainty: there };
  }
  return { suspicionOf, checking: isFetching };
}
