import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { Chip } from './Chip';
import { ChoiceCard } from './ChoiceCard';
import { Column } from './layout';
import { Sheet } from './Sheet';

export interface PickerChipProps<Value extends string> {
  title: string;
  icon: LucideIcon;
  values: readonly Value[];
  value: Value;
  labelOf(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

/** Shows the current choice, and opens a sheet of the others. */
export const PickerChip = <Value extends string>({
  title,
  icon,
  values,
  value,
  labelOf,
  onChange,
}: PickerChipProps<Value>): ReactElement => {
  const [open, setOpen] = useState(false);
  const choose = (option: Value): void => {
    setOpen(false);
    onChange(option);
  };
  return (
    <>
      <Chip icon={icon} label={labelOf(value)} onPress={() => setOpen(true)} />
      {open ? (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column gap={8} role="radiogroup" aria-label={title}>
            {values.map(option => (
              <ChoiceCard
                key={option}
                label={labelOf(option)}
                selected={option === value}
                onPress={() => choose(option)}
              />
            ))}
          </Column>
        </Sheet>
      ) : null}
    </>
  );
};
