import type { Shortcuts } from '../../ports/shortcuts';

function isSpokenFor({ key, target, ctrlKey, altKey, metaKey, repeat, defaultPrevented }: KeyboardEvent): boolean {
  const isWithin = (selector: string) => target instanceof Element && target.closest(selector) !== null;
  if (ctrlKey || altKey || metaKey || defaultPrevented) return true;
  // Holding a key may run down a list, but must not approve it.
  if (repeat && !key.startsWith('Arrow')) return true;
  if ((key === 'Enter' || key === ' ') && isWithin('a, button, [tabindex="0"]')) return true;
  return isWithin('input, textarea, select') || document.querySelector('[aria-modal="true"]') !== null;
}

export const shortcuts: Shortcuts = {
  bind(actions) {
    const onKeyDown = (event: KeyboardEvent) => {
      if (isSpokenFor(event)) return;
      const action = actions[event.key] ?? actions[event.key.toLowerCase()];
      if (!action) return;
      event.preventDefault();
      action();
    };
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  },
};
