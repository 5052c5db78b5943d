import { type FC, useState } from 'react';
import { type CatalogEntry, OTHER } from '../../../domain/catalog';
import { filterEntries } from '../../../domain/catalog/lookup';
import { SEARCH_TEXT_LIMIT } from '../../../domain/search/search';
import { useWording } from '../../context/LocaleContext';
import { Button } from '../common/Button';
import { ChoiceCard } from '../common/ChoiceCard';
import { Input } from '../common/Input';
import { Column } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

export interface CatalogSheetProps {
  title: string;
  entries: readonly CatalogEntry[];
  selected: readonly string[];
  /** Stays open, for choosing several. */
  multiple?: boolean;
  withOther?: boolean;
  onPick(id: string): void;
  onClose(): void;
}

const SHOWN_AT_ONCE = 40;

/** A searchable picker. It finds a name in either language, and by its nicknames. */
export const CatalogSheet: FC<CatalogSheetProps> = ({
  title,
  entries,
  selected,
  multiple,
  withOther,
  onPick,
  onClose,
}) => {
  const { t, locale } = useWording();
  const [text, setText] = useState('');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const found = filterEntries(entries, text);
  const options = [
    ...found
      .slice(0, shown)
      .map(({ id, name }) => ({ id, label: name[locale] })),
    ...(withOther ? [{ id: OTHER, label: t('fields.other') }] : []),
  ];

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        multiple ? (
          <Button grow label={t('common.done')} onPress={onClose} />
        ) : null
      }
    >
      <Input
        label={t('search.findInList')}
        placeholder={t('search.findInList')}
        inputMode="search"
        autoCorrect={false}
        maxLength={SEARCH_TEXT_LIMIT}
        value={text}
        onChangeText={setText}
      />
      {found.length === 0 ? (
        <Text color="muted">{t('search.notInList')}</Text>
      ) : null}
      <Column gap={6}>
        {options.map(({ id, label }) => (
          <ChoiceCard
            key={id}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            selected={selected.includes(id)}
            onPress={() => onPick(id)}
          />
        ))}
      </Column>
      {found.length > shown ? (
        <Button
          look="plain"
          label={t('common.seeAll')}
          onPress={() => setShown(Infinity)}
        />
      ) : null}
    </Sheet>
  );
};
