import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { SECOND } from '../../../domain/time';
import { COLORS, MARGIN, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMayMove } from '../../hooks/useMayMove';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

export interface PagerProps<Item> {
  items: Item[];
  /** `guard` wraps a press, so that the end of a swipe doesn't count as one. */
  renderItem(
    item: Item,
    page: {
      index: number;
      current: boolean;
      guard(press: () => void): () => void;
    },
  ): ReactElement;
  initialIndex?: number;
  /** Turns the pages by itself, shown by dots. Otherwise there are arrows and a counter. */
  rotating?: boolean;
  locked?: boolean;
  style: StyleProp<ViewStyle>;
  testID?: string;
}

const SWIPE_START = 12;
const AFTER_SWIPE = 250;

export const Pager = <Item,>({
  items,
  renderItem,
  initialIndex = 0,
  rotating = false,
  locked,
  style,
  testID,
}: PagerProps<Item>): ReactElement => {
  const { t } = useWording();
  const [size, onLayout] = useLayoutSize();
  const [current, setCurrent] = useState(initialIndex);
  const [draggedFrom, setDraggedFrom] = useState(initialIndex);
  const carousel = useRef<CarouselRef>(null);
  const movedAt = useRef(0);
  const mayMove = useMayMove();
  const several = items.length > 1;

  // Up and down is left to the page that it sits on.
  const configure = useCallback(
    (pan: CarouselPanGesture) => pan.activeOffsetX([-SWIPE_START, SWIPE_START]),
    [],
  );
  const onProgress = useCallback(
    (progress: number) => {
      const nearest = Math.round(progress);
      movedAt.current =
        Math.abs(progress - nearest) > 0.05 ? Date.now() : movedAt.current;
      setCurrent(((nearest % items.length) + items.length) % items.length);
    },
    [items.length],
  );
  const guard = (press: () => void) => () =>
    Date.now() - movedAt.current > AFTER_SWIPE && press();
  const renderPage = ({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement =>
    renderItem(item, { index, current: index === current, guard });
  const first = items[initialIndex];

  return (
    <View testID={testID} onLayout={onLayout} style={[styles.frame, style]}>
      {size && several ? (
        <Carousel
          ref={carousel}
          data={items}
          renderItem={renderPage}
          defaultIndex={initialIndex}
          loop={rotating}
          autoplay={rotating ? mayMove : false}
          autoplayInterval={5 * SECOND}
          scrollEnabled={!locked}
          // Only a flick turns a page in "page" mode. A drag past half way should too.
          snapMode={current === draggedFrom ? 'page' : 'nearest'}
          snapMomentum={0}
          overscrollEnabled={false}
          onScrollStart={() => setDraggedFrom(current)}
          renderWindowSize={rotating ? undefined : 5}
          onConfigurePanGesture={configure}
          onProgressChange={onProgress}
          style={size}
        />
      ) : (
        first !== undefined && renderPage({ item: first, index: initialIndex })
      )}
      {several && rotating ? (
        <Row aria-hidden gap={4} style={styles.dots}>
          {items.map((_, index) => (
            <View
              key={index}
              style={[styles.dot, index === current && styles.currentDot]}
            />
          ))}
        </Row>
      ) : null}
      {size && several && !rotating ? (
        <Row gap={0} style={styles.controls}>
          <IconButton
            glyph={ChevronLeftIcon}
            directional
            label={t('common.previous')}
            disabled={current === 0}
            onPress={() => carousel.current?.prev()}
          />
          <Text type="label" maxFontSizeMultiplier={1.3}>
            {t('common.pageOf', { page: current + 1, total: items.length })}
          </Text>
          <IconButton
            glyph={ChevronRightIcon}
            directional
            label={t('common.following')}
            disabled={current === items.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </Row>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  dots: {
    position: 'absolute',
    bottom: 26,
    end: MARGIN,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.muted,
  },
  currentDot: { width: 18, backgroundColor: COLORS.text },
  controls: {
    position: 'absolute',
    top: 10,
    end: 10,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.scrim,
  },
});
