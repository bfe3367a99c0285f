import { useStrings } from '../../../core/i18n';
import { useFeedback } from '../../../ui';
import type { Draft } from '../drafts/draft';
import { useScanner } from '../drafts/use-drafts';
import { strings } from './strings';

export function useDiscard(): (draft: Draft) => Promise<void> {
  const t = useStrings(strings);
  const scanner = useScanner();
  const { toast } = useFeedback();
  return async (draft) => {
    await scanner().discard(draft);
    toast(t('discarded'), { undo: () => scanner().restore(draft) });
  };
}
