import { UNSPLIT } from '@set-defteri/domain/expenses';
import { defineStrings, useFormat, useStrings } from '../../core/i18n';

/** What a filter can ask for that is no value of a field, as the list and Analytics both name it. */
export const filterNames = defineStrings({
  tr: {
    counted: 'Toplama girenler',
    noEpisode: 'Bölüm seçilmemiş',
    noDepartment: 'Departman seçilmemiş',
    vatAt: '{{rate}} KDV',
    unsplit: 'Orana ayrılmamış KDV',
  },
  en: {
    counted: 'Counted as spent',
    noEpisode: 'No episode',
    noDepartment: 'No department',
    vatAt: '{{rate}} VAT',
    unsplit: 'VAT not split by rate',
  },
});

export function useRateName(): (rateKey: string) => string {
  const t = useStrings(filterNames);
  const { percent } = useFormat();
  return (rateKey) => (rateKey === UNSPLIT ? t('unsplit') : t('vatAt', { rate: percent(Number(rateKey)) }));
}
