import type { FC } from 'react';
import { regrouped } from '../../../domain/input/grouping';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

export type TextFieldProps = Omit<FieldFrameProps, 'children'> & InputProps;

export const TextField: FC<TextFieldProps> = ({
  optional,
  hint,
  error,
  grow,
  ...input
}) => (
  <FieldFrame
    label={input.label}
    optional={optional}
    hint={hint}
    error={error}
    grow={grow}
  >
    <Input {...input} invalid={Boolean(error)} />
  </FieldFrame>
);

/** A number field that groups its thousands as they are typed. */
export const AmountField: FC<TextFieldProps> = ({
  value = '',
  onChangeText,
  ...rest
}) => {
  const shown = regrouped('', value);
  return (
    <TextField
      inputMode="decimal"
      {...rest}
      value={shown}
      onChangeText={text => onChangeText?.(regrouped(shown, text))}
    />
  );
};
