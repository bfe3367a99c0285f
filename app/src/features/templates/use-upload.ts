import { listTemplates, templateNameOf, uploadTemplate } from '@set-defteri/domain/reports';
import { TEMPLATE_LIMITS } from '@set-defteri/domain/templates';
import { useMutation } from '@tanstack/react-query';
import { useStrings } from '../../core/i18n';
import { ApiError, useServices } from '../../core/services';
import { useDrops, useNavigation, usePorts } from '../../core/shell';
import type { LocalFile } from '../../ports/local-file';
import { useFeedback, useWide } from '../../ui';
import { strings } from './strings';

/** Uploads a picked or dropped form, and opens its mapping. */
export function useUpload(projectId: string) {
  const t = useStrings(strings);
  const wide = useWide();
  const { api, refresh } = useServices();
  const { filePicker, transfers } = usePorts();
  const { push } = useNavigation();
  const { toast } = useFeedback();

  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn(file: LocalFile) {
      if (file.bytes > TEMPLATE_LIMITS.bytes) throw new ApiError({ code: 'template_too_large' });
      const address = { params: { projectId }, query: { name: templateNameOf(file.name) } };
      return api.upload(uploadTemplate, address, (request) => transfers.upload(file, request));
    },
    onSuccess: () => void refresh(listTemplates),
  });

  function take(file: LocalFile | null | undefined) {
    if (!file || isPending) return;
    mutate(file, { onSuccess: ({ id }) => push({ name: 'template', projectId, templateId: id }) });
  }

  const hovering = useDrops(([first, ...others]) => {
    if (others.length > 0) toast(t('firstOnly'));
    take(first);
  });

  return {
    pick: async () => take(await filePicker.pickWorkbook()),
    hint: t(wide && filePicker.watchDrops ? 'dropHint' : 'limits'),
    hovering,
    busy: isPending,
    refusal: error && { error, fileName: variables.name },
  };
}
