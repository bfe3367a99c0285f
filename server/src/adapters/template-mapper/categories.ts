import { DefaultCategory } from '@set-defteri/domain/categories';
import type { ColumnUse, Position } from '@set-defteri/domain/templates';
import { fold } from '@set-defteri/domain/text';
import { says, type Sense } from './meanings';
import type { SheetView } from './sheet-view';
import type { Meaning } from './vocabulary';

export interface NamesCategories {
  /** Each with how squarely it is named. */
  categories: [DefaultCategory, number][];
}

const CATEGORY_WORDS: [Meaning, DefaultCategory, score: number][] = [
  ...DefaultCategory.options.map((category): [Meaning, DefaultCategory, number] => [category, category, 1]),
  ['eatery', 'meals', 0.8],
  ['vehicle', 'transport', 0.8],
  ['fare', 'transport', 0.6],
];

/** With any of these, `Hotel` or `Araç` is no column of amounts. */
const NOT_MONEY: Meaning[] = [
  'date',
  'name',
  'number',
  'description',
  'purpose',
  'merchant',
  'payee',
  'kind',
  'remark',
  'vat',
  'place',
];
export function categoriesIn(sense: Sense, text: string): NamesCategories['categories'] {
  if (says(sense, ...NOT_MONEY) && !says(sense, 'gross', 'net')) return [];
  // A phone column is a number to call, except among categories.
  if (says(sense, 'unrelated')) return /phone|telefon/i.test(fold(text)) ? [['communication', 0.8]] : [];
  const named = CATEGORY_WORDS.filter(([meaning]) => says(sense, meaning)).map(([, ...rest]) => rest);
  // "Other travel" is travel, and takes second place.
  const specific = named.filter(([category]) => category !== 'other');
  return says(sense, 'other') && specific.length > 0
    ? specific.map(([category, score]) => [category, score / 2])
    : named;
}

/** Each category goes to the first of the rivals that names it best. */
export function categoriesTakenBy(taker: NamesCategories, rivals: NamesCategories[]): DefaultCategory[] {
  const scoreOf = ({ categories }: NamesCategories, wanted: DefaultCategory) =>
    Math.max(0, ...categories.map(([category, score]) => (category === wanted ? score : 0)));
  const homeOf = (category: DefaultCategory) =>
    rivals.filter((each) => scoreOf(each, category) > 0).sort((a, b) => scoreOf(b, category) - scoreOf(a, category))[0];
  return DefaultCategory.options.filter(
    (category) => (homeOf(category) ?? (category === 'taxi' && homeOf('transport'))) === taker,
  );
}

/** The words that the form expects in a category's cell, each with the categories of ours that it stands for. */
export function ownCategoryNames(view: SheetView, cell: Position): NonNullable<ColumnUse['names']> {
  const options = view.choicesAt(cell) ?? [];
  const named = options.map((name) => ({ name, categories: categoriesIn(view.sense(name), name) }));
  return named.map((own) => ({ name: own.name, categories: categoriesTakenBy(own, named) }));
}
