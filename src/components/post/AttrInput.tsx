import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import { catalogEntries } from '../../../domain/catalog';
import { type Draft, withAttr } from '../../../domain/listing/draft';
import type { AttrKey, Field } from '../../../domain/listing/fields';
import type { CatalogField } from '../../../domain/listing/fields/field';
import { COLORS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { usePhoneNumbersClosed } from '../../hooks/search/useResults';
import { optionText } from '../../utils/describeListing';
import {
  FIELD_BOX,
  FieldFrame,
  type FieldFrameProps,
} from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { OneOfField } from '../common/OneOfField';
import { Text } from '../common/Text';
import { AmountField, TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';
import { Touchable } from '../common/Touchable';
import { CatalogSheet } from '../search/CatalogSheet';
import type { StepProps } from './CategoryStep';

export interface AttrInputProps extends StepProps {
  field: Field<AttrKey>;
  grow?: boolean;
}

interface CatalogInputProps extends FieldFrameProps {
  field: CatalogField & Field;
  attrs: Draft['attrs'];
  onChange(id: string): void;
}

const CatalogInput: FC<CatalogInputProps> = ({
  field,
  attrs,
  onChange,
  ...frame
}) => {
  const wording = useWording();
  const [open, setOpen] = useState(false);
  const value = String(attrs[field.key] ?? '');
  const parent = field.parent && String(attrs[field.parent] ?? '');
  const text = value
    ? optionText(wording, field.key, value)
    : wording.t('common.choose');
  const pick = (id: string): void => {
    setOpen(false);
    onChange(id);
  };
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${text}`}
        disabled={parent === ''}
        onPress={() => setOpen(true)}
        style={[
          styles.select,
          parent === '' && styles.waiting,
          frame.error ? styles.invalid : null,
        ]}
      >
        <Column grow>
          <Text color={value ? 'text' : 'muted'} numberOfLines={1}>
            {text}
          </Text>
        </Column>
        <Icon glyph={ChevronDownIcon} size={18} color="muted" />
      </Touchable>
      {open ? (
        <CatalogSheet
          title={frame.label}
          entries={catalogEntries(field.catalog, parent)}
          selected={[value]}
          withOther={field.allowsOther}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
};

/** The input that a row of a field table calls for. */
export const AttrInput: FC<AttrInputProps> = ({
  field,
  grow,
  wizard: { draft, change, errorOf },
}) => {
  const wording = useWording();
  const { t } = wording;
  const { key } = field;
  const value = draft.attrs[key];
  const platesOnly = usePhoneNumbersClosed(key === 'kind');
  const frame = {
    label: t(`fields.labels.${key}`),
    optional: field.optional,
    error: errorOf(key),
    hint: t(`fields.hints.${key}`, { defaultValue: '' }),
    grow,
  };
  const set = (next: string | boolean): void =>
    change(current => withAttr(current, key, next));
  const typing = { ...frame, value: String(value ?? ''), onChangeText: set };

  switch (field.type) {
    case 'flag':
      return (
        <ToggleRow label={frame.label} value={value === true} onChange={set} />
      );
    case 'catalog':
      return (
        <CatalogInput
          {...frame}
          field={field}
          attrs={draft.attrs}
          onChange={set}
        />
      );
    case 'integer':
      return key === 'year' ? (
        <TextField {...typing} inputMode="numeric" />
      ) : (
        <AmountField {...typing} inputMode="numeric" />
      );
    case 'code':
      return (
        <TextField
          {...typing}
          inputMode={key === 'digits' ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      );
    default:
      return (
        <OneOfField
          {...frame}
          values={platesOnly ? ['plate'] : field.options}
          value={value}
          labelOf={option => optionText(wording, key, option)}
          onChange={set}
        />
      );
  }
};

const styles = StyleSheet.create({
  select: { ...FIELD_BOX, flexDirection: 'row', alignItems: 'center', gap: 6 },
  waiting: { opacity: 0.5 },
  invalid: { borderColor: COLORS.bad },
});
