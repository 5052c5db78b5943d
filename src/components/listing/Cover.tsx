import type { FC } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ListingCard } from '../../../domain/listing/listing';
import { CENTRED, COLORS, PLATE_COLORS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { Fade } from '../common/Fade';
import { Plate } from './Plate';

export interface CoverProps {
  card: Pick<ListingCard, 'category' | 'attrs' | 'coverUrl'>;
  /** Words will lie over its lower part. */
  underText?: boolean;
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A listing's first photo, or its drawn number. */
export const Cover: FC<CoverProps> = ({ card, underText, small, style }) => {
  const { Picture } = useEnvironment().device;
  return (
    <View style={[styles.cover, style]}>
      {card.category === 'number' ? (
        <View style={[styles.stage, underText && styles.raised]}>
          <Plate attrs={card.attrs} short={small} />
        </View>
      ) : null}
      {card.category !== 'number' && card.coverUrl ? (
        <Picture uri={card.coverUrl} style={StyleSheet.absoluteFill} />
      ) : null}
      {underText ? <Fade color={COLORS.page} from={0.6} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', backgroundColor: COLORS.raised },
  stage: {
    ...CENTRED,
    position: 'absolute',
    inset: 0,
    backgroundColor: PLATE_COLORS.glow,
  },
  raised: { paddingBottom: 16 },
});
