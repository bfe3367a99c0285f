import { useMemo } from 'react';
import { useStrings } from '../../core/i18n';
import { useFeedback } from '../host';
import { strings } from '../strings';
import type { Question } from './feedback';
import { Outlet } from './outlet';
import { Panel, type PanelProps } from './panel';

export function useDiscardQuestion(): Question {
  const t = useStrings(strings);
  return useMemo(
    () => ({
      title: t('discardTitle'),
      message: t('discardMessage'),
      action: t('discard'),
      cancel: t('keepEditing'),
      danger: true,
    }),
    [t],
  );
}

/** It is open for as long as it is mounted. With `unsaved`, it asks before closing. */
export function Sheet({ unsaved, onClose, overlay, ...rest }: PanelProps & { unsaved?: boolean }) {
  const { confirm } = useFeedback();
  const discard = useDiscardQuestion();
  async function close() {
    if (!unsaved || (await confirm(discard))) onClose();
  }
  return (
    <Panel
      onClose={() => void close()}
      overlay={
        <>
          <Outlet inSheet />
          {overlay}
        </>
      }
      {...rest}
    />
  );
}
