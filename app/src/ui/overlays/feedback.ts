import { createStore } from 'zustand';
import { codeOf } from '../../core/i18n';

export interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead. It names the deed, and is never "OK". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export interface ReasonQuestion extends Question {
  label?: string;
  optional?: boolean;
  /** Common reasons, each one tap away. */
  suggestions?: string[];
  /** Filled in and selected, so that Enter takes it and typing replaces it. */
  likely?: string;
}

export interface OpenQuestion extends ReasonQuestion {
  id: number;
  wantsReason: boolean;
  /** With null where the person backed out. */
  answer: (reason: string | null) => void;
}

export type Toast = { id: number; raisedAt: number } & (
  | { message: string; undo?: () => unknown }
  | { failure: unknown }
);

interface FeedbackState {
  question: OpenQuestion | null;
  toast: Toast | null;
  /** The places that can show them, topmost last. */
  outlets: string[];
}

export type Feedback = ReturnType<typeof createFeedback>;

/** Questions and toasts. They live outside React, so a toast outlasts the screen that raised it. */
export function createFeedback(reportBug: (error: unknown) => void) {
  const store = createStore<FeedbackState>(() => ({ question: null, toast: null, outlets: [] }));
  let lastId = 0;

  const ask = (question: ReasonQuestion, wantsReason: boolean) =>
    new Promise<string | null>((resolve) => {
      store.getState().question?.answer(null);
      const answer = (reason: string | null) => {
        store.setState({ question: null });
        resolve(reason);
      };
      store.setState({ question: { ...question, id: ++lastId, wantsReason, answer } });
    });

  return {
    store,
    confirm: async (question: Question): Promise<boolean> => (await ask(question, false)) !== null,
    /** Null where the person backed out. */
    askReason: (question: ReasonQuestion): Promise<string | null> => ask(question, true),
    toast: (message: string, options?: { undo: () => unknown }): void =>
      store.setState({ toast: { id: ++lastId, raisedAt: Date.now(), message, ...options } }),
    /** Words a code or an error. One with no code is a bug, and is reported too. */
    showFailure: (failure: unknown): void => {
      if (!codeOf(failure)) reportBug(failure);
      store.setState({ toast: { id: ++lastId, raisedAt: Date.now(), failure } });
    },
    clear: (): void => {
      store.getState().question?.answer(null);
      store.setState({ toast: null });
    },
  };
}
