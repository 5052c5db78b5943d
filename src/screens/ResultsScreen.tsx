import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { type FC, useMemo, useState } from 'react';
import {
  encodeSearch,
  searchFromParams,
  searchToParams,
} from '../../domain/search/params';
import { searchForText } from '../../domain/search/refine';
import { emptySearch, type Search, SORTS } from '../../domain/search/search';
import { Button } from '../components/common/Button';
import { Chip, ChipCloud } from '../components/common/Chip';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { IconButton } from '../components/common/IconButton';
import { Column } from '../components/common/layout';
import { PickerChip } from '../components/common/PickerChip';
import { Pinned, Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FigureStrip } from '../components/guide/FigureStrip';
import { CardList } from '../components/listing/CardList';
import { FilterSheet } from '../components/search/FilterSheet';
import { SaveSearchButton } from '../components/search/SaveSearchButton';
import { SearchChips } from '../components/search/SearchChips';
import { useIntent } from '../context/IntentContext';
import { useWording } from '../context/LocaleContext';
import { useResults, useTally } from '../hooks/search/useResults';
import { useGo } from '../hooks/useGo';
import type { ScreenProps } from '../navigation/routes';
import { tallyText } from '../utils/describeSearch';

/** The search lives in the route's params, so it stays put while details open above it. */
export const ResultsScreen: FC<ScreenProps<'Results'>> = ({
  route: { params = {} },
  navigation,
}) => {
  const wording = useWording();
  const { t } = wording;
  const go = useGo();
  const perform = useIntent();
  const search = useMemo(() => {
    const filtered = searchFromParams(params);
    return params.q
      ? searchForText(String(params.q), filtered.category)
      : filtered;
  }, [params]);
  const { category } = search;
  const sort = SORTS.find(option => option === params.sort) ?? 'newest';
  const [filtering, setFiltering] = useState(Boolean(params.filters));
  const results = useResults(search, sort);
  const tally = useTally(search, sort);
  const encoded = encodeSearch(search);

  const show = (next: Search, order = sort): void => {
    setFiltering(false);
    navigation.replaceParams({ ...searchToParams(next), sort: order });
  };

  return (
    <Screen
      header={
        <Header>
          <Column grow>
            <Text type="heading" role="heading" numberOfLines={1}>
              {t(`fields.categories.${category}`)}
            </Text>
            <Text
              testID="tally"
              type="caption"
              color="muted"
              aria-live="polite"
            >
              {tally ? tallyText(wording, category, tally) : ' '}
            </Text>
          </Column>
          <IconButton
            glyph={SearchIcon}
            label={t('search.title')}
            onPress={() => go.to('Search', { category, text: params.q })}
          />
          <SaveSearchButton search={search} />
        </Header>
      }
    >
      <Pinned>
        <ChipCloud>
          <Chip
            icon={SlidersHorizontalIcon}
            label={t('search.filters')}
            onPress={() => setFiltering(true)}
          />
          <PickerChip
            title={t('search.sortBy')}
            icon={ArrowDownUpIcon}
            values={SORTS}
            value={sort}
            labelOf={option => t(`search.sorts.${option}`)}
            onChange={order => show(search, order)}
          />
        </ChipCloud>
      </Pinned>
      <CardList
        key={`${encoded}/${sort}`}
        testID="results"
        list={results}
        header={
          <Column gap={8}>
            <ChipCloud>
              <SearchChips search={search} onChange={show} />
            </ChipCloud>
            <FigureStrip search={search} />
          </Column>
        }
        empty={
          <EmptyState
            icon={SearchXIcon}
            title={t('search.noMatches')}
            body={t('search.noMatchesBody')}
          >
            <Button
              label={t('search.clearFilters')}
              onPress={() => show(emptySearch(category))}
            />
            <Button
              look="secondary"
              label={t('requests.post')}
              onPress={() =>
                perform({
                  type: 'open',
                  to: ['RequestForm', { search: encoded }],
                })
              }
            />
          </EmptyState>
        }
      />
      {filtering ? (
        <FilterSheet
          search={search}
          sort={sort}
          onChange={show}
          onClose={() => setFiltering(false)}
        />
      ) : null}
    </Screen>
  );
};
