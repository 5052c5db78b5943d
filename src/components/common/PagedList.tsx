import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type FC,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { COLORS, MARGIN } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import type { Paged } from '../../hooks/data/loadable';
import { useOnline } from '../../hooks/data/useOnline';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { Button } from './Button';
import { Column } from './layout';
import { Waiting } from './Loaded';
import { Text } from './Text';

export interface PagedListProps<Item> {
  list: Paged<Item>;
  /** Keep it stable, or every row redraws with the screen. */
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  kindOf?(item: Item): string;
  skeleton?: number[];
  gap?: number;
  onRefresh?(): void;
  testID?: string;
}

export const ListEnd: FC<{ list: Paged<unknown> }> = ({ list }) => {
  const { t } = useWording();
  const online = useOnline();
  if (list.isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={COLORS.action}
        style={styles.end}
      />
    );
  }
  if (!list.data || !online || !(list.error || list.isStalled)) {
    return null;
  }
  return (
    <Column gap={10} style={styles.end}>
      <Text color="muted" centred>
        {t(list.error ? 'common.errorTitle' : 'common.stalled')}
      </Text>
      <Button
        look="secondary"
        label={t(list.error ? 'common.retry' : 'common.keepLooking')}
        onPress={list.hasMore ? list.loadMore : list.refetch}
      />
    </Column>
  );
};

const idOf = ({ id }: { id: string }): string => id;

/** An endless list, with its loading, empty, error and offline states. */
export const PagedList = <Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  kindOf,
  skeleton,
  gap = 11,
  onRefresh,
  testID,
}: PagedListProps<Item>): ReactElement => {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  const ref = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref);

  const renderRow = useCallback(
    ({ item }: { item: Item }) => (
      <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>
    ),
    [gap, renderItem],
  );
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    onRefresh?.();
    await list.refetch();
    setRefreshing(false);
  };
  // An empty answer from the cache may be out of date, so offline never reads as "none".
  const whenEmpty =
    list.data && online ? empty : <Waiting on={list} skeleton={skeleton} />;

  return (
    <FlashList
      ref={ref}
      testID={testID}
      data={list.data}
      renderItem={renderRow}
      keyExtractor={idOf}
      getItemType={kindOf}
      ListHeaderComponent={
        header ? (
          <Column gap={18} style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={list.hasMore ? null : whenEmpty}
      ListFooterComponent={<ListEnd list={list} />}
      onEndReached={list.isStalled || list.error ? null : list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={refreshing ? online : false}
          onRefresh={refresh}
          tintColor={COLORS.action}
        />
      }
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: MARGIN,
        paddingBottom: useBottomClearance(),
      }}
    />
  );
};

const FROM_THE_TOP = { disabled: true };

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingBottom: 12 },
  end: { paddingVertical: MARGIN },
});
