import type { FC } from 'react';
import type { Problems } from '../../../domain/input/checks';
import type { FieldKey } from '../../../domain/listing/fields';
import { isWithin } from '../../../domain/search/matches';
import type { Bounds } from '../../../domain/search/search';
import {
  BOUND_ENDS,
  boundName,
  toggledInRange,
  type TypedFilters,
} from '../../../domain/search/typedFilters';
import { useWording } from '../../context/LocaleContext';
import { leftToRight } from '../../utils/bidi';
import { quantityText } from '../../utils/describeListing';
import { Chip, ChipCloud } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { Row } from '../common/layout';
import { AmountField, TextField } from '../common/TextField';

export interface RangeFilterProps {
  fieldKey: FieldKey;
  bounds: Bounds | undefined;
  typed: TypedFilters;
  problems: Problems;
  onType(changes: TypedFilters): void;
}

/** Small counts are quicker to tap than to type. */
const CHIP_SPANS: Partial<Record<FieldKey, [number, number]>> = {
  bedrooms: [0, 7],
  bathrooms: [1, 6],
  digitCount: [1, 5],
};

export const RangeFilter: FC<RangeFilterProps> = ({
  fieldKey,
  bounds,
  typed,
  problems,
  onType,
}) => {
  const wording = useWording();
  const { t, problemText } = wording;
  const label = t(`fields.labels.${fieldKey}`);
  const span = CHIP_SPANS[fieldKey];

  if (span) {
    const [first, last] = span;
    const press = (value: number): void => {
      const next = toggledInRange(bounds, value, span);
      onType(
        Object.fromEntries(
          BOUND_ENDS.map(end => [
            boundName(fieldKey, end),
            String(next[end] ?? ''),
          ]),
        ),
      );
    };
    const labelOf = (value: number): string =>
      value === last && fieldKey !== 'digitCount'
        ? leftToRight(`${value}+`)
        : String(value);
    return (
      <FieldFrame label={label}>
        <ChipCloud role="group" aria-label={label}>
          {Array.from(
            { length: last - first + 1 },
            (_, index) => first + index,
          ).map(value => (
            <Chip
              key={value}
              role="checkbox"
              label={
                value === 0
                  ? quantityText(wording, fieldKey, 0)
                  : labelOf(value)
              }
              selected={bounds ? isWithin(value, bounds) : false}
              onPress={() => press(value)}
            />
          ))}
        </ChipCloud>
      </FieldFrame>
    );
  }

  const Bound = fieldKey === 'year' ? TextField : AmountField;
  return (
    <Row gap={10}>
      {BOUND_ENDS.map(end => {
        const name = boundName(fieldKey, end);
        return (
          <Bound
            key={end}
            grow
            inputMode="decimal"
            label={t(`search.bounds.${end}`, { label })}
            placeholder={t('search.any')}
            value={typed[name] ?? ''}
            error={problemText(problems[name])}
            onChangeText={text => onType({ [name]: text })}
          />
        );
      })}
    </Row>
  );
};
