import StarIcon from 'lucide-react-native/icons/star';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { STARS } from '../../../domain/trust/review';
import { CENTRED, TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const Stars: FC<{ value: number; withFigure?: boolean }> = ({
  value,
  withFigure,
}) => {
  const { t } = useWording();
  return (
    <Row
      gap={2}
      accessible
      role="img"
      aria-label={t('trust.stars', { stars: Number(value.toFixed(1)) })}
    >
      {STARS.map(star => (
        <Icon
          key={star}
          glyph={StarIcon}
          size={13}
          color="caution"
          filled={star <= Math.round(value)}
        />
      ))}
      {withFigure ? <Text type="figureSmall">{value.toFixed(1)}</Text> : null}
    </Row>
  );
};

export const StarPicker: FC<{
  value: number | null;
  onChange(stars: number): void;
}> = ({ value, onChange }) => {
  const { t } = useWording();
  return (
    <Row role="radiogroup" aria-label={t('trust.rating')}>
      {STARS.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('trust.stars', { stars })}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            glyph={StarIcon}
            size={34}
            color="caution"
            filled={stars <= (value ?? 0)}
          />
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  star: { ...CENTRED, width: TOUCH, height: TOUCH },
});
