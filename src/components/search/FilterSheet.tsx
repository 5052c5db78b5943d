import { type FC, type ReactElement, useMemo, useState } from 'react';
import { chunks, unique } from '../../../domain/collections';
import type { Category } from '../../../domain/listing/category';
import { type Field, filterFields } from '../../../domain/listing/fields';
import { DIGIT_RULES } from '../../../domain/search/params';
import { canFilterBy, withChoices } from '../../../domain/search/refine';
import { emptySearch, type Sort } from '../../../domain/search/search';
import {
  type TypedFilters,
  typedFiltersOf,
  withTypedFilters,
} from '../../../domain/search/typedFilters';
import { useWording } from '../../context/LocaleContext';
import { usePhoneNumbersClosed, useTally } from '../../hooks/search/useResults';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useSettled } from '../../hooks/useSettled';
import { tallyText } from '../../utils/describeSearch';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';
import { ChoiceFilter } from './ChoiceFilter';
import { RangeFilter } from './RangeFilter';
import type { SearchControlProps } from './SearchChips';

export interface FilterSheetProps extends SearchControlProps {
  sort: Sort;
  onClose(): void;
}

const COUNT_DELAY = 300;
const FIRST_SCREENFUL = 3;
const DIGIT_EXAMPLES = {
  mask: '7X7X7',
  startsWith: '19',
  endsWith: '00',
  contains: '786',
};

/** What is for sale comes first, then its price and place, then the finer points. */
const inSheetOrder = (category: Category): Field[] => {
  const fields = filterFields(category);
  const leads = ({ identity, computed, key }: Field): boolean =>
    Boolean(identity ?? computed) && key !== 'rentPeriod';
  return unique([...fields.filter(leads), ...fields]);
};

export const FilterSheet: FC<FilterSheetProps> = ({
  search: applied,
  sort,
  onChange,
  onClose,
}) => {
  const wording = useWording();
  const { t, problemText } = wording;
  const { category } = applied;
  const [chosen, setChosen] = useState(applied);
  const [typed, setTyped] = useState(() => typedFiltersOf(applied));
  const { search, problems } = useMemo(
    () => withTypedFilters(chosen, typed),
    [chosen, typed],
  );
  const counted = useSettled(search, COUNT_DELAY);
  const tally = useTally(counted, sort);
  const platesOnly = usePhoneNumbersClosed(category === 'number');
  const drawn = useAfterPaint() ? Infinity : FIRST_SCREENFUL;
  const [problem] = Object.values(problems);
  const onType = (changes: TypedFilters): void =>
    setTyped({ ...typed, ...changes });

  const renderFilter = (field: Field): ReactElement => {
    const { key, type } = field;
    if (type === 'integer') {
      return (
        <RangeFilter
          key={key}
          fieldKey={key}
          bounds={search.ranges[key]}
          typed={typed}
          problems={problems}
          onType={onType}
        />
      );
    }
    return type === 'flag' ? (
      <ToggleRow
        key={key}
        label={t(`fields.labels.${key}`)}
        value={key in search.choices}
        onChange={on => setChosen(withChoices(search, key, on ? ['true'] : []))}
      />
    ) : (
      <ChoiceFilter
        key={key}
        field={field}
        search={search}
        onChange={setChosen}
      />
    );
  };
  const reset = (): void => {
    setChosen(emptySearch(category));
    setTyped({});
  };
  const show =
    tally && counted === search && !problem
      ? t('search.show', { tally: tallyText(wording, category, tally) })
      : t('search.showResults');

  return (
    <Sheet
      tall
      title={t('search.filters')}
      onClose={onClose}
      footer={
        <>
          <Button look="secondary" label={t('search.reset')} onPress={reset} />
          <Button
            grow
            label={show}
            disabled={Boolean(problem)}
            onPress={() => onChange(search)}
          />
        </>
      }
    >
      {chunks(category === 'number' ? DIGIT_RULES : [], 2).map(pair => (
        <Row key={pair[0]} gap={10}>
          {pair.map(rule => (
            <TextField
              key={rule}
              grow
              label={t(
                rule === 'mask' ? 'search.maskField' : `search.digits.${rule}`,
              )}
              placeholder={DIGIT_EXAMPLES[rule]}
              inputMode={rule === 'mask' ? 'text' : 'numeric'}
              autoCapitalize="characters"
              autoCorrect={false}
              value={typed[rule] ?? ''}
              error={problemText(problems[rule])}
              onChangeText={text => onType({ [rule]: text })}
            />
          ))}
        </Row>
      ))}
      {inSheetOrder(category)
        .filter(
          field =>
            canFilterBy(search, field) && !(platesOnly && field.key === 'kind'),
        )
        .slice(0, drawn)
        .map(renderFilter)}
      {category === 'property' ? (
        <Text type="caption" color="muted">
          {t('search.yearlyNote')}
        </Text>
      ) : null}
    </Sheet>
  );
};
