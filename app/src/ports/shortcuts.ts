/**
 * An action for each key, named as `KeyboardEvent.key` names it, with letters in lower case: `a`, `ArrowDown`. A letter
 * is the one printed on the key, wherever the layout puts it. Ctrl+Z and Cmd+Z are `Undo`.
 */
export type KeyActions = Record<string, () => void>;

/** The keyboard at the accountant's desk. A phone has none. */
export interface Shortcuts {
  /** Keys typed into a field or pressed under a dialog are left alone, and so are the browser's own shortcuts. */
  bind(actions: KeyActions): () => void;
}
