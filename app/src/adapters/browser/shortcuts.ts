import type { Shortcuts } from '../../ports/shortcuts';

/** Null for a chord that is the browser's own. */
function nameOf({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string | null {
  const name = key.length === 1 ? key.toLowerCase() : key;
  if (!ctrlKey && !metaKey && !altKey) return name;
  return name === 'z' && !altKey && !shiftKey ? 'Undo' : null;
}

function isSpokenFor({ key, target, repeat, defaultPrevented }: KeyboardEvent): boolean {
  const isWithin = (selector: string) => target instanceof Element && target.closest(selector) !== null;
  if (defaultPrevented) return true;
  // Holding a key may run down a list, but must not approve it.
  if (repeat && !key.startsWith('Arrow')) return true;
  if ((key === 'Enter' || key === ' ') && isWithin('a, button, [tabindex="0"]')) return true;
  return isWithin('input, textarea, select') || document.querySelector('[aria-modal="true"]') !== null;
}

/** A browser clicks the focused button over and over while Enter is held. */
function pressOnce(event: KeyboardEvent) {
  if (event.repeat && event.key === 'Enter' && event.target instanceof HTMLButtonElement) event.preventDefault();
}

export const shortcuts: Shortcuts = {
  bind(actions) {
    const onKeyDown = (event: KeyboardEvent) => {
      if (isSpokenFor(event)) return;
      const action = actions[nameOf(event) ?? ''];
      if (!action) return;
      event.preventDefault();
      action();
    };
    const binding = new AbortController();
    window.addEventListener('keydown', pressOnce, { signal: binding.signal, capture: true });
    window.addEventListener('keydown', onKeyDown, { signal: binding.signal });
    return () => binding.abort();
  },
};
