import type { Language } from '@set-defteri/domain/text';
import type { ComponentType } from 'react';
import type { Route } from '../core/routes';

/** It only stacks screens. The app draws its own header, tabs and sidebar. */
export interface Navigator {
  /** The top screen. Before the app's first move, a browser has that of its address and a phone has none. */
  current(): Route | null;
  push(route: Route): void;
  /** Swaps the top screen. One with the same `screenKeyOf` stays mounted and gets the new route. */
  replace(route: Route): void;
  /** Goes to a tab, with no animation. A phone drops its stack; a browser keeps its history. */
  switchTo(route: Route): void;
  /** Starts afresh, as at launch and on signing in or out: `back` does not lead to what came before. */
  reset(route: Route): void;
  /** Closes the top screen, or swaps it for `fallback` where none of ours lies under it. */
  back(fallback: Route): void;
  /** Until released, the system's own ways back (button, swipe, the browser's arrow) stay put and call `onAttempt`. */
  holdBack(onAttempt: () => void): () => void;
  /** Loads the page again. A browser may never retry a script that failed, and a new release renames them all. */
  reload?(): void;
  /** Names the browser's page, and tells it the page's language. */
  setTitle?(title: string, language: Language): void;
}

/** What a navigator mounts for each screen. Of those in a stack, only the top one is `active`. */
export type ScreenRoot = ComponentType<{ route: Route; active: boolean }>;
