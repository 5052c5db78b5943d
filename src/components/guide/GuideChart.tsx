import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PriceGuide } from '../../../domain/guide/priceGuide';
import { priceVerdict } from '../../../domain/guide/verdict';
import { COLORS, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { Column, Panel, Row } from '../common/layout';
import { Money } from '../common/Money';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

export interface GuideChartProps {
  guide: PriceGuide;
  /** The price to mark, if there is one yet. */
  priceAED: number | null;
}

const VERDICT_TONES = { low: 'good', fair: 'action', high: 'caution' } as const;

/** The usual range takes the middle half of the line. */
const placeOf = ({ low, high }: PriceGuide, price: number): number =>
  Math.min(
    97,
    Math.max(3, 25 + (50 * (price - low)) / Math.max(1, high - low)),
  );

export const GuideChart: FC<GuideChartProps> = ({ guide, priceAED }) => {
  const { t, format } = useWording();
  const judged = priceAED ? priceVerdict(guide, priceAED) : null;
  const verdict = judged === 'suspicious' ? 'low' : judged;
  return (
    <Panel>
      <Row apart wrap>
        <Column>
          <Text type="caption" color="muted">
            {t('guide.typical')}
          </Text>
          <Money amount={format.number(guide.typical)} type="figureLarge" />
        </Column>
        {verdict ? (
          <Tag
            tone={VERDICT_TONES[verdict]}
            label={t(`guide.verdicts.${verdict}`)}
          />
        ) : null}
      </Row>
      <Column
        gap={8}
        accessible
        role="img"
        aria-label={t('guide.range', {
          low: format.money(guide.low),
          high: format.money(guide.high),
        })}
      >
        <View style={styles.line}>
          <View style={styles.usual} />
          {priceAED ? (
            <View
              style={[styles.mark, { start: `${placeOf(guide, priceAED)}%` }]}
            />
          ) : null}
        </View>
        <Row gap={0}>
          {[guide.low, guide.high].map((amount, index) => (
            <Column key={index} grow>
              <Text type="figureSmall" centred>
                {format.number(amount)}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
      {guide.agrees ? null : <Text type="small">{t('guide.disagrees')}</Text>}
      <Text type="caption" color="muted">
        {t('guide.basis', { count: guide.comparables.length })}
      </Text>
    </Panel>
  );
};

const styles = StyleSheet.create({
  line: {
    height: 8,
    marginTop: 6,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.edge,
  },
  usual: {
    alignSelf: 'center',
    width: '50%',
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.action,
  },
  mark: {
    position: 'absolute',
    width: 20,
    height: 20,
    marginStart: -10,
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: COLORS.card,
    backgroundColor: COLORS.text,
  },
});
