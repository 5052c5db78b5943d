import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { Column } from './layout';

export interface SkeletonProps {
  /** One block for each, in the shape of what is on its way. */
  heights?: number[];
}

const ROWS = [124, 124, 124, 124];

export const Skeleton: FC<SkeletonProps> = ({ heights = ROWS }) => {
  const { t } = useWording();
  return (
    <Column
      gap={12}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {heights.map((height, index) => (
        <Column key={index} gap={10} style={[styles.block, { height }]}>
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </Column>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  block: {
    ...SURFACE,
    justifyContent: 'flex-end',
    padding: 16,
    overflow: 'hidden',
  },
  line: {
    width: '70%',
    height: 12,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.raised,
  },
  short: { width: '40%' },
});
