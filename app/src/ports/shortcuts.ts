/** An action for each key, named as `KeyboardEvent.key` names it, with letters in lower case: `a`, `ArrowDown`. */
export type KeyActions = Record<string, () => void>;

/** The keyboard at the accountant's desk. A phone has none. */
export interface Shortcuts {
  /** Keys typed into a field, pressed with Ctrl, Alt or Cmd, or pressed under a dialog are left alone. */
  bind(actions: KeyActions): () => void;
}
