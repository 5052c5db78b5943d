import SearchIcon from 'lucide-react-native/icons/search';
import { type FC, useState } from 'react';
import { catalogEntries, type CatalogEntry } from '../../../domain/catalog';
import { EMIRATES } from '../../../domain/catalog/emirates';
import { PLATE_CODES } from '../../../domain/catalog/plateCodes';
import { toggled, unique } from '../../../domain/collections';
import type { Field, FieldKey } from '../../../domain/listing/fields';
import type { CatalogField } from '../../../domain/listing/fields/field';
import { CHOICE_LIMIT } from '../../../domain/search/params';
import { withChoices } from '../../../domain/search/refine';
import type { Search } from '../../../domain/search/search';
import { useWording } from '../../context/LocaleContext';
import { optionText } from '../../utils/describeListing';
import { Chip, ChipCloud } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { CatalogSheet } from './CatalogSheet';
import type { SearchControlProps } from './SearchChips';

export interface FilterProps extends SearchControlProps {
  field: Field;
}

const CATALOG_CHIPS = 8;

const entriesFor = (
  field: CatalogField,
  { choices }: Search,
): readonly CatalogEntry[] => {
  const parents = choices[(field.parent ?? 'emirate') as FieldKey];
  const isNarrowed = field.parent || (field.catalog === 'city' && parents);
  return isNarrowed
    ? (parents ?? []).flatMap(parent => catalogEntries(field.catalog, parent))
    : catalogEntries(field.catalog);
};

const plateCodesFor = ({ choices }: Search): string[] =>
  EMIRATES.filter(emirate => choices.plateEmirate?.includes(emirate)).flatMap(
    emirate => PLATE_CODES[emirate],
  );

/** Any number of a field's options. Models follow makes, areas cities, and codes emirates. */
export const ChoiceFilter: FC<FilterProps> = ({ field, search, onChange }) => {
  const wording = useWording();
  const { t } = wording;
  const [browsing, setBrowsing] = useState(false);
  const label = t(`fields.labels.${field.key}`);
  const selected = search.choices[field.key] ?? [];
  const entries = field.type === 'catalog' ? entriesFor(field, search) : [];
  const options = unique([
    ...('options' in field ? field.options : []),
    ...(field.type === 'code' ? plateCodesFor(search) : []),
    ...entries.slice(0, CATALOG_CHIPS).map(({ id }) => id),
    ...selected,
  ]);
  const toggle = (option: string): void =>
    onChange(
      withChoices(
        search,
        field.key,
        toggled(selected, option).slice(0, CHOICE_LIMIT),
      ),
    );

  return options.length === 0 ? null : (
    <FieldFrame label={label}>
      <ChipCloud role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            role="checkbox"
            label={optionText(wording, field.key, option)}
            selected={selected.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
        {entries.length > CATALOG_CHIPS ? (
          <Chip
            icon={SearchIcon}
            label={t('common.seeAll')}
            onPress={() => setBrowsing(true)}
          />
        ) : null}
      </ChipCloud>
      {browsing ? (
        <CatalogSheet
          multiple
          title={label}
          entries={entries}
          selected={selected}
          onPick={toggle}
          onClose={() => setBrowsing(false)}
        />
      ) : null}
    </FieldFrame>
  );
};
