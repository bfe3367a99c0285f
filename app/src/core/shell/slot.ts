import { createElement, type ComponentType } from 'react';
import { useApp } from './app-context';
import type { Slots } from './feature';

/** Draws what each feature offers for this place. */
export function Slot<Name extends keyof Slots>({ name, props }: { name: Name; props: Slots[Name] }) {
  return useApp().features.map(({ slots }, index) => {
    const Filling: ComponentType<Slots[Name]> | undefined = slots?.[name];
    return Filling && createElement(Filling, { ...props, key: index });
  });
}
