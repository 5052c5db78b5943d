import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import HeartIcon from 'lucide-react-native/icons/heart';
import { type FC, type ReactElement, useCallback, useMemo } from 'react';
import { useWording } from '../../context/LocaleContext';
import { SAVED_LISTINGS } from '../../hooks/account/idSets';
import { unpaged } from '../../hooks/data/loadable';
import { useIds } from '../../hooks/data/useIdSet';
import { useHomeCategory } from '../../hooks/search/useHomeCategory';
import { useGo } from '../../hooks/useGo';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { ListingById } from '../listing/ListingById';

const renderSaved = ({ id }: { id: string }): ReactElement => (
  <ListingById id={id} />
);

export const SavedListings: FC = () => {
  const { t } = useWording();
  const queryClient = useQueryClient();
  const go = useGo();
  const [category] = useHomeCategory();
  const ids = useIds(SAVED_LISTINGS);
  const rows = useMemo(() => ids.data?.map(id => ({ id })), [ids.data]);

  // The tab stays mounted, and a listing may have been sold since it was last in front.
  const recheck = useCallback(() => {
    void queryClient.invalidateQueries(
      { queryKey: ['listings'] },
      { cancelRefetch: false },
    );
  }, [queryClient]);
  useFocusEffect(recheck);

  return (
    <PagedList
      list={{ ...unpaged(ids), data: rows }}
      renderItem={renderSaved}
      onRefresh={recheck}
      empty={
        <EmptyState
          icon={HeartIcon}
          title={t('saved.emptyTitle')}
          body={t('saved.emptyBody')}
        >
          <Button
            label={t('common.browse')}
            onPress={() => go.to('Results', { category })}
          />
        </EmptyState>
      }
    />
  );
};
