import type { FC } from 'react';
import {
  ATTR_FIELDS,
  type AttrKey,
  type Field,
  isShown,
} from '../../../domain/listing/fields';
import { useWording } from '../../context/LocaleContext';
import { Row } from '../common/layout';
import { TextField } from '../common/TextField';
import { AttrInput } from './AttrInput';
import type { StepProps } from './CategoryStep';

const isShort = ({ type, key }: Field): boolean =>
  (type === 'integer' || type === 'code') && key !== 'permitNumber';

/** Short fields that follow each other share a line. */
const inLines = (fields: Field<AttrKey>[]): Field<AttrKey>[][] =>
  fields.reduce<Field<AttrKey>[][]>((lines, field) => {
    const last = lines.at(-1);
    return last?.length === 1 && [...last, field].every(isShort)
      ? [...lines.slice(0, -1), [...last, field]]
      : [...lines, [field]];
  }, []);

export const DetailsStep: FC<StepProps> = ({ wizard }) => {
  const { t } = useWording();
  const { draft, change, errorOf } = wizard;
  const fields = ATTR_FIELDS[draft.category].filter(
    field => !field.computed && isShown(field, draft.attrs),
  );
  return (
    <>
      {inLines(fields).map(line => {
        const inputs = line.map(field => (
          <AttrInput
            key={field.key}
            field={field}
            grow={line.length > 1}
            wizard={wizard}
          />
        ));
        return line.length > 1 ? (
          <Row key={line[0]?.key} gap={10}>
            {inputs}
          </Row>
        ) : (
          inputs[0]
        );
      })}
      <TextField
        label={t('fields.labels.title')}
        hint={t('post.titleHint')}
        value={draft.title}
        error={errorOf('title')}
        onChangeText={title => change({ title })}
      />
      <TextField
        label={t('fields.labels.description')}
        optional
        multiline
        hint={t('post.descriptionHint')}
        value={draft.description}
        error={errorOf('description')}
        onChangeText={description => change({ description })}
      />
    </>
  );
};
