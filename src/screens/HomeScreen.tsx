import { useQueryClient } from '@tanstack/react-query';
import type { FC } from 'react';
import { emptySearch } from '../../domain/search/search';
import { SuspensionBanner } from '../components/account/SuspensionBanner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { LanguageSwitch } from '../components/common/LanguageSwitch';
import { Screen } from '../components/common/Screen';
import { HomeLead } from '../components/home/HomeLead';
import { Bell } from '../components/inbox/Bell';
import { CardList } from '../components/listing/CardList';
import {
  CATEGORY_ICONS,
  CategoryTabs,
} from '../components/listing/CategoryTabs';
import { SearchPill } from '../components/search/SearchPill';
import { useIntent } from '../context/IntentContext';
import { useWording } from '../context/LocaleContext';
import { useHomeCategory } from '../hooks/search/useHomeCategory';
import { useResults } from '../hooks/search/useResults';
import { useGo } from '../hooks/useGo';

export const HomeScreen: FC = () => {
  const { t } = useWording();
  const queryClient = useQueryClient();
  const go = useGo();
  const perform = useIntent();
  const [category, setCategory] = useHomeCategory();
  const newest = useResults(emptySearch(category), 'newest');

  return (
    <Screen
      header={
        <Header root>
          <SearchPill
            text={t(`search.prompts.${category}`)}
            onPress={() => go.to('Search', { category })}
            onFilters={() => go.to('Results', { category, filters: 'open' })}
          />
          <Bell />
          <LanguageSwitch />
        </Header>
      }
    >
      <CardList
        list={newest}
        onRefresh={() =>
          queryClient.invalidateQueries({ queryKey: ['showcase'] })
        }
        header={
          <>
            <SuspensionBanner />
            <CategoryTabs value={category} onChange={setCategory} />
            <HomeLead category={category} />
          </>
        }
        empty={
          <EmptyState
            icon={CATEGORY_ICONS[category]}
            title={t('home.emptyTitle')}
            body={t('home.emptyBody')}
          >
            <Button
              label={t('post.title')}
              onPress={() => perform({ type: 'open', to: ['Post', undefined] })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};
