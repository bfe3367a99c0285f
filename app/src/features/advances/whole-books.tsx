import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '../../core/i18n';
import { AwaitingSync, useOpenProject } from '../../core/shell';
import { Screen } from '../../ui';

const strings = defineStrings({ tr: { arriving: 'Kayıtlar indiriliyor' }, en: { arriving: 'The books are arriving' } });

/** Holds a screen back until every row is here, since part of the books would give it wrong balances. */
export function WholeBooks({ title, children }: { title: string; children: ReactNode }) {
  const t = useStrings(strings);
  if (useOpenProject().complete) return children;
  return (
    <Screen title={title}>
      <AwaitingSync message={t('arriving')} />
    </Screen>
  );
}
