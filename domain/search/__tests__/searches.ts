import fc from 'fast-check';
import { filterFields } from '../../listing/fields';
import { choiceValues, rangeValue } from '../matches';
import { searchFromParams } from '../params';
import { titleTerms } from '../text/glossary';

const paramsFitting = card => {
  const { digits } = card.attrs;
  const fields = filterFields(card.category).flatMap(({ key }) => {
    const value = rangeValue(card, key);
    const texts =
      value === undefined
        ? choiceValues(card, key).flatMap(choice => [choice, `${choice},other`])
        : [
            `${value}`,
            `${value}-`,
            `-${value}`,
            `${Math.floor(value / 2)}-${value * 2}`,
          ];
    return texts.map(text => [key, text]);
  });
  const rules = digits && {
    startsWith: digits.slice(0, 2),
    endsWith: digits.slice(-2),
    contains: digits.slice(1, 3),
    mask: `X${digits.slice(1)}`,
  };
  const words = [1, 2, 3].map(count => [
    'words',
    titleTerms(card.title).slice(0, count).join(' '),
  ]);
  return [...fields, ...Object.entries(rules ?? {}), ...words];
};

/** One of the cards, and a search that it answers. */
export const cardAndSearch = cards =>
  fc.constantFrom(...cards).chain(card =>
    fc.shuffledSubarray(paramsFitting(card), { maxLength: 5 }).map(params => ({
      card,
      search: searchFromParams({
        category: card.category,
        ...Object.fromEntries(params),
      }),
    })),
  );
