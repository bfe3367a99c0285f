import { NEW_PROJECT, type Project, type ProjectSettings } from '@set-defteri/domain/books';
import { Currency, CURRENCY_SIGNS } from '@set-defteri/domain/money';
import Film from 'lucide-react-native/icons/film';
import Network from 'lucide-react-native/icons/network';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CurrencyContext, useLanguage, useStrings } from '../../../core/i18n';
import { useAccount, type Outcome } from '../../../core/services';
import { useNavigation } from '../../../core/shell';
import {
  FormMoney,
  FormSegmented,
  FormSwitch,
  FormText,
  Group,
  orThrow,
  Screen,
  Section,
  Stack,
  SubmitButton,
  useFeedback,
  useForm,
} from '../../../ui';
import { BudgetsFold } from './budgets-fold';
import { ListFold } from './list-fold';
import { strings } from './strings';
import { nameAfter, projectSchema, valuesOf } from './values';

const CURRENCIES = Currency.options.map((value) => ({ value, label: `${CURRENCY_SIGNS[value]} ${value}` }));

interface SettingsFormProps {
  /** Absent for a new one. */
  project?: Project;
  save: (settings: ProjectSettings) => Promise<Outcome>;
  children?: ReactNode;
}

export function SettingsForm({ project, save, children }: SettingsFormProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const account = useAccount();
  const { back } = useNavigation();
  const { toast } = useFeedback();
  const form = useForm({
    schema: projectSchema(language),
    defaults: valuesOf(project ?? NEW_PROJECT, language),
    async onSubmit(settings) {
      orThrow(await save(settings));
      toast(t('saved'));
      back();
    },
    fieldOf: { currency_locked: 'currency' },
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const locked = project?.currencyLocked && currency === project.currency;
  const nextEpisode = (names: string[]) => [
    nameAfter(names.at(-1) ?? '') ?? t('episode', { number: names.length + 1 }),
  ];

  return (
    <Screen
      title={t(project ? 'editTitle' : 'newTitle')}
      layout="form"
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} label={t(project ? 'save' : 'create')} />}
    >
      <CurrencyContext value={currency}>
        <Stack gap={16}>
          <FormText form={form} name="name" kind="name" label={t('name')} autoFocus={!project} />
          <FormMoney form={form} name="totalBudget" label={t('totalBudget')} hint={t('totalBudgetHint')} />
          <FormSegmented
            form={form}
            name="currency"
            label={t('currency')}
            options={CURRENCIES}
            disabled={locked}
            hint={t('currencyLocked')}
          />
        </Stack>
        <Section title={t('details')}>
          <Group>
            <BudgetsFold form={form} />
            <ListFold
              form={form}
              list="customCategories"
              icon={Tag}
              onAdd={(id) => form.setValue(`categoryBudgets.${id}`, '')}
            />
            <ListFold form={form} list="episodes" icon={Film} suggest={nextEpisode} />
            <ListFold form={form} list="departments" icon={Network} suggest={() => t('usualDepartments').split(', ')} />
          </Group>
          <Group>
            <FormSwitch
              form={form}
              name="driveBackup"
              label={t('drive')}
              hint={t(account?.driveConnected ? 'driveHint' : 'driveUnconnected')}
            />
          </Group>
        </Section>
        {children}
      </CurrencyContext>
    </Screen>
  );
}
