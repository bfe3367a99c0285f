import SearchX from 'lucide-react-native/icons/search-x';
import { defineStrings, useStrings } from '../../core/i18n';
import { useNavigation, useOpenProject } from '../../core/shell';
import { Button, EmptyState, LoadingState, Screen } from '../../ui';

const strings = defineStrings({
  tr: {
    title: 'Harcama',
    missing: 'Bu harcama burada yok',
    why: 'Silinmiş ya da henüz bu cihaza ulaşmamış olabilir.',
    toList: 'Harcamalara git',
  },
  en: {
    title: 'Expense',
    missing: 'This expense is not here',
    why: 'It may have been deleted, or may not have reached this device yet.',
    toList: 'Go to Expenses',
  },
});

/** In place of a screen whose expense is not in the books. */
export function MissingExpense() {
  const t = useStrings(strings);
  const { project, complete } = useOpenProject();
  const { switchTo } = useNavigation();
  return (
    <Screen title={t('title')}>
      {complete ? (
        <EmptyState icon={SearchX} tone="muted" title={t('missing')} message={t('why')}>
          <Button label={t('toList')} onPress={() => switchTo({ name: 'expenses', projectId: project.id })} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
