import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { Color } from '../../constants/theme';
import type { TypeName } from '../../constants/typography';
import { useWording } from '../../context/LocaleContext';
import { Row } from './layout';
import { Text } from './Text';

export interface MoneyProps {
  /** Already formatted. */
  amount: string;
  type?: TypeName;
  color?: Color;
  /** Such as "/ year". */
  per?: string;
}

/** An amount in the figures' font, with the currency in its own. */
export const Money: FC<MoneyProps> = ({
  amount,
  type = 'figure',
  color,
  per,
}) => {
  const { t, isRTL } = useWording();
  const currency = (
    <Text type="label" color={color ?? 'muted'}>
      {t('common.currency')}
    </Text>
  );
  return (
    <Row accessible gap={4} wrap style={styles.money}>
      {isRTL ? null : currency}
      <Text type={type} color={color} style={styles.amount}>
        {amount}
      </Text>
      {isRTL ? currency : null}
      {per ? (
        <Text type="caption" color="muted">
          {per}
        </Text>
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  money: { alignItems: 'baseline', rowGap: 0, flexShrink: 1 },
  amount: { writingDirection: 'ltr' },
});
