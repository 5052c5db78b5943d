import type { ReactElement } from 'react';
import { Chip, ChipCloud } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface OneOfFieldProps<Value extends string> extends FieldFrameProps {
  values: readonly Value[];
  value: unknown;
  labelOf(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export const OneOfField = <Value extends string>({
  values,
  value,
  labelOf,
  onChange,
  ...frame
}: OneOfFieldProps<Value>): ReactElement => (
  <FieldFrame {...frame}>
    <ChipCloud role="radiogroup" aria-label={frame.label}>
      {values.map(option => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipCloud>
  </FieldFrame>
);
