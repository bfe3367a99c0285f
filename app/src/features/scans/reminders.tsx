import { defineStrings, useStrings } from '../../core/i18n';
import { SECTION_ICONS, useNavigation } from '../../core/shell';
import { Badge, Group, ListRow } from '../../ui';
import { useDrafts } from './drafts/use-drafts';

const strings = defineStrings({
  tr: { waiting: 'Taradığınız {{count}} fiş onayınızı bekliyor' },
  en: {
    waiting: '{{count}} scanned receipts wait for you to confirm',
    waiting_one: '1 scanned receipt waits for you to confirm',
  },
});

export function DraftsBadge({ projectId }: { projectId: string }) {
  const drafts = useDrafts(projectId) ?? [];
  return <Badge count={drafts.length} tone={drafts.some(({ state }) => state === 'failed') ? 'danger' : 'warning'} />;
}

/** A draft counts in no total, so Home does not let one be forgotten. */
export function DraftsReminder({ projectId }: { projectId: string }) {
  const t = useStrings(strings);
  const { push } = useNavigation();
  const count = useDrafts(projectId)?.length;
  if (!count) return null;
  return (
    <Group>
      <ListRow
        icon={SECTION_ICONS.scan}
        tone="warning"
        title={t('waiting', { count })}
        chevron
        onPress={() => push({ name: 'scanReview', projectId })}
      />
    </Group>
  );
}
