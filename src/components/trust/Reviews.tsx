import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Rating, type Review, STARS } from '../../../domain/trust/review';
import { CENTRED, COLORS, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { SEPARATOR } from '../../utils/describeListing';
import { Column, Panel, Row } from '../common/layout';
import { Text } from '../common/Text';
import { PersonName } from './Person';
import { Stars } from './Stars';

export const RatingSummary: FC<{ rating: Rating }> = ({
  rating: { ratingAvg, ratingCount, ratingSpread },
}) => {
  const { t } = useWording();
  return (
    <Panel>
      <Row gap={18}>
        <Column gap={4} style={CENTRED}>
          <Text type="figureHuge">{ratingAvg.toFixed(1)}</Text>
          <Stars value={ratingAvg} />
          <Text type="caption" color="muted">
            {t('trust.reviews', { count: ratingCount })}
          </Text>
        </Column>
        <Column grow gap={2}>
          {[...STARS].reverse().map(stars => {
            const count = ratingSpread[stars - 1] ?? 0;
            return (
              <Row
                key={stars}
                accessible
                role="img"
                aria-label={[
                  t('trust.stars', { stars }),
                  t('trust.reviews', { count }),
                ].join(SEPARATOR)}
              >
                <Text type="figureSmall" color="muted">
                  {String(stars)}
                </Text>
                <View style={styles.track}>
                  <View
                    style={[
                      styles.bar,
                      { width: `${(100 * count) / ratingCount}%` },
                    ]}
                  />
                </View>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Panel>
  );
};

export const ReviewRow: FC<{ review: Review }> = ({ review }) => {
  const { format } = useWording();
  return (
    <Panel gap={6}>
      <Row apart>
        <PersonName userId={review.authorId} />
        <Stars value={review.stars} />
      </Row>
      <Text own>{review.text}</Text>
      <Text type="caption" color="muted">
        {format.date(review.createdAt)}
      </Text>
    </Panel>
  );
};

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.raised,
  },
  bar: {
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.caution,
  },
});
