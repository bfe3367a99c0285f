import SearchX from 'lucide-react-native/icons/search-x';
import { defineStrings, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Button, EmptyState, Screen } from '../../ui';

const strings = defineStrings({
  tr: {
    missing: 'Bu kayıt burada yok',
    why: 'Silinmiş, başkasına ait ya da henüz bu cihaza ulaşmamış olabilir.',
    toList: 'Avanslara git',
  },
  en: {
    missing: 'This is not here',
    why: 'It may have been deleted, belong to someone else, or not have reached this device yet.',
    toList: 'Go to Advances',
  },
});

/** In place of a screen whose advance, statement or closing this person does not have. */
export function NotHere({ title }: { title: string }) {
  const t = useStrings(strings);
  const projectId = useOpenProject().project.id;
  const { switchTo } = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState icon={SearchX} tone="muted" title={t('missing')} message={t('why')}>
        <Button label={t('toList')} onPress={() => switchTo({ name: 'advances', projectId })} />
      </EmptyState>
    </Screen>
  );
}
