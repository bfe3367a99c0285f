import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '../host';
import { Theme } from '../theme';
import { QuestionDialog } from './question-dialog';
import { ToastBar } from './toast-bar';

/** Where questions and toasts show. Each screen and sheet has one, and only the topmost draws. */
export function Outlet({ inSheet }: { inSheet?: boolean }) {
  const id = useId();
  const { store } = useFeedback();
  const { question, toast, outlets } = useStore(store);

  useEffect(() => {
    store.setState(({ outlets: others }) => ({ outlets: inSheet ? [...others, id] : [id, ...others] }));
    return () => store.setState((state) => ({ outlets: state.outlets.filter((other) => other !== id) }));
  }, [store, id, inSheet]);

  if (outlets.at(-1) !== id) return null;
  return (
    <>
      {toast && (
        <Theme scheme="dark">
          <ToastBar key={toast.id} toast={toast} atTop={inSheet} />
        </Theme>
      )}
      {question && <QuestionDialog key={question.id} question={question} />}
    </>
  );
}
