import BellIcon from 'lucide-react-native/icons/bell';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { FC, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { decodeSearch, searchToParams } from '../../../domain/search/params';
import type { SavedSearch } from '../../../domain/search/watch';
import { TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { unpaged } from '../../hooks/data/loadable';
import { useHomeCategory } from '../../hooks/search/useHomeCategory';
import { useSavedSearches } from '../../hooks/search/useSavedSearches';
import { useGo } from '../../hooks/useGo';
import { searchText } from '../../utils/describeSearch';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Panel, Row } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { ToggleRow } from '../common/ToggleRow';
import { Touchable } from '../common/Touchable';
import { AlertsPrompt } from '../inbox/AlertsPrompt';
import { CATEGORY_ICONS } from '../listing/CategoryTabs';

const SavedSearchRow: FC<{ saved: SavedSearch }> = ({ saved }) => {
  const wording = useWording();
  const { t } = wording;
  const go = useGo();
  const { remove, setAlerts } = useSavedSearches();
  const search = decodeSearch(saved.search);
  return (
    <Panel gap={4}>
      <Row>
        <Touchable
          role="link"
          onPress={() => go.to('Results', searchToParams(search))}
          style={styles.link}
        >
          <Icon glyph={CATEGORY_ICONS[search.category]} color="action" />
          <Column grow>
            <Text type="strong">{searchText(wording, search)}</Text>
          </Column>
        </Touchable>
        <IconButton
          glyph={TrashIcon}
          color="muted"
          label={t('search.unsave')}
          onPress={() => remove(saved.id)}
        />
      </Row>
      <ToggleRow
        icon={BellIcon}
        label={t('saved.alerts')}
        value={saved.alerts}
        onChange={on => setAlerts(saved.id, on)}
      />
    </Panel>
  );
};

const renderSearch = (saved: SavedSearch): ReactElement => (
  <SavedSearchRow saved={saved} />
);

export const SavedSearchList: FC = () => {
  const { t } = useWording();
  const go = useGo();
  const [category] = useHomeCategory();
  const { searches } = useSavedSearches();
  return (
    <PagedList
      list={unpaged(searches)}
      renderItem={renderSearch}
      header={
        searches.data?.length ? (
          <AlertsPrompt body={t('saved.alertsPrompt')} />
        ) : null
      }
      empty={
        <EmptyState
          icon={BookmarkIcon}
          title={t('saved.noSearchesTitle')}
          body={t('saved.noSearchesBody')}
        >
          <Button
            label={t('search.title')}
            onPress={() => go.to('Search', { category })}
          />
        </EmptyState>
      }
    />
  );
};

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
  },
});
