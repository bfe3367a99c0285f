import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '../../core/i18n';
import { useServices, useSyncStatus } from '../../core/services';
import { useOpenProject } from '../../core/shell';
import { ErrorState, LoadingState, Screen } from '../../ui';

const strings = defineStrings({ tr: { arriving: 'Kayıtlar indiriliyor' }, en: { arriving: 'The books are arriving' } });

/** Holds a screen back until every row is here, since part of the books would give it wrong balances. */
export function WholeBooks({ title, children }: { title: string; children: ReactNode }) {
  const t = useStrings(strings);
  const { workspace } = useServices();
  const { fault } = useSyncStatus();
  if (useOpenProject().complete) return children;
  return (
    <Screen title={title}>
      {fault ? (
        <ErrorState error={fault} onRetry={() => workspace().syncNow()} />
      ) : (
        <LoadingState message={t('arriving')} />
      )}
    </Screen>
  );
}
