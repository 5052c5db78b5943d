import type { FC } from 'react';
import { partsOf, withoutPart } from '../../../domain/search/refine';
import type { Search } from '../../../domain/search/search';
import { useWording } from '../../context/LocaleContext';
import { partText } from '../../utils/describeSearch';
import { Chip } from '../common/Chip';

export interface SearchControlProps {
  search: Search;
  onChange(search: Search): void;
}

/** Each part of a search, as a chip that takes it away. */
export const SearchChips: FC<SearchControlProps> = ({ search, onChange }) => {
  const wording = useWording();
  return partsOf(search).map(part => (
    <Chip
      key={JSON.stringify(part)}
      removable
      label={partText(wording, part)}
      onPress={() => onChange(withoutPart(search, part))}
    />
  ));
};
