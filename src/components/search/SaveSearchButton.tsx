import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { FC } from 'react';
import { isSameSearch } from '../../../domain/search/params';
import type { Search } from '../../../domain/search/search';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { useAction } from '../../hooks/data/useAction';
import { useSavedSearches } from '../../hooks/search/useSavedSearches';
import { IconButton } from '../common/IconButton';

export const SaveSearchButton: FC<{ search: Search }> = ({ search }) => {
  const { t } = useWording();
  const perform = useIntent();
  const { searches, remove } = useSavedSearches();
  const save = useAction(() => perform({ type: 'saveSearch', search }));
  const saved = searches.data?.find(other =>
    isSameSearch(other.search, search),
  );
  const lit = Boolean(saved) || save.busy;
  return (
    <IconButton
      glyph={BookmarkIcon}
      filled={lit}
      color={lit ? 'action' : 'text'}
      label={t(saved ? 'search.unsave' : 'search.save')}
      onPress={() => (saved ? remove(saved.id) : save.run())}
    />
  );
};
