import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../core/i18n';
import type { Route } from '../../../core/routes';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { LoadingState, Screen, Stack, useHost } from '../../../ui';
import type { Draft } from '../drafts/draft';
import { useDrafts } from '../drafts/use-drafts';
import { DraftEditor } from './draft-editor';
import { DraftList } from './draft-list';
import { withKnownSellers } from './known-sellers';
import { paperOf } from './start';
import { strings } from './strings';

const DOUBLE_TAP_MS = 500;

/** Covers the screen for a moment, so that the second half of a double tap cannot confirm the next draft unseen. */
function TapShield({ onEnd }: { onEnd: () => void }) {
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const timer = setTimeout(() => end(), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}

/** The list of drafts, or with `draftId` one of them beside its picture. */
export default function ReviewScreen({ projectId, draftId }: Route<'scanReview'>) {
  const t = useStrings(strings);
  const { back, replace } = useNavigation();
  const { scrolls } = useHost();
  const { books } = useOpenProject();
  const { currency } = books.project;
  const asRead = useDrafts(projectId);
  const drafts = useMemo(() => asRead && withKnownSellers(asRead, books), [asRead, books]);
  const papers = useMemo(() => drafts?.map((draft) => paperOf(draft, currency)) ?? [], [drafts, currency]);
  const [shielded, setShielded] = useState(false);

  // A draft that has just been confirmed stays in sight until the screen has moved on.
  const [open, setOpen] = useState<Draft>();
  const named = drafts?.find(({ id }) => id === draftId) ?? (open?.id === draftId ? open : undefined);
  if (named !== open) setOpen(named);

  if (!drafts) {
    return (
      <Screen title={t('listTitle')}>
        <LoadingState />
      </Screen>
    );
  }

  const batch = drafts.filter(({ batchId }) => batchId === open?.batchId);
  function moveOn(from: Draft) {
    const next = batch.find(({ createdAt }) => createdAt > from.createdAt);
    setShielded(true);
    scrolls.delete('page');
    if (next) replace({ name: 'scanReview', projectId, draftId: next.id });
    else back();
  }

  return (
    <Stack grow>
      {open ? (
        <DraftEditor key={open.id} draft={open} batch={batch} papers={papers} onDone={() => moveOn(open)} />
      ) : (
        <DraftList drafts={drafts} papers={papers} />
      )}
      {shielded && <TapShield onEnd={() => setShielded(false)} />}
    </Stack>
  );
}
