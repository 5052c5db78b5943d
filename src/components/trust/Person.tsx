import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTRED, RADIUS, SURFACE, TINTS } from '../../constants/theme';
import type { TypeName } from '../../constants/typography';
import { useWording } from '../../context/LocaleContext';
import { useDoc } from '../../hooks/data/useDoc';
import { useGo } from '../../hooks/useGo';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Stars } from './Stars';
import { VerifiedMark } from './VerifiedMark';

export const Avatar: FC<{ name: string; size?: number }> = ({
  name,
  size = 48,
}) => (
  <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
    {name ? (
      <Text type="heading" color="action" maxFontSizeMultiplier={1}>
        {[...name][0]?.toUpperCase()}
      </Text>
    ) : (
      <Icon glyph={UserRoundIcon} color="action" />
    )}
  </View>
);

/** A user's public name, with their badge. */
export const PersonName: FC<{
  userId: string | undefined;
  type?: TypeName;
}> = ({ userId, type = 'strong' }) => {
  const { t } = useWording();
  const profile = useDoc('profiles', userId, { fresh: false }).data;
  return (
    <Row gap={5} style={styles.name}>
      <Text
        type={type}
        color={profile ? 'text' : 'muted'}
        own
        numberOfLines={1}
      >
        {profile?.displayName ??
          t(profile === null ? 'trust.formerMember' : 'trust.member')}
      </Text>
      {profile?.verified ? <VerifiedMark /> : null}
    </Row>
  );
};

/** Who posted something. It opens their profile. */
export const PersonCard: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  const go = useGo();
  const {
    displayName = '',
    ratingAvg = 0,
    ratingCount,
  } = useDoc('profiles', userId, { fresh: false }).data ?? {};
  return (
    <Touchable
      role="link"
      onPress={() => go.to('Seller', { id: userId })}
      style={styles.card}
    >
      <Avatar name={displayName} />
      <Column grow gap={2}>
        <PersonName userId={userId} />
        <Row gap={5} wrap>
          {ratingCount ? <Stars value={ratingAvg} withFigure /> : null}
          {ratingCount === undefined ? null : (
            <Text type="small" color="muted">
              {t('trust.reviews', { count: ratingCount })}
            </Text>
          )}
        </Row>
      </Column>
      <Icon glyph={ChevronRightIcon} color="muted" directional />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  avatar: {
    ...CENTRED,
    borderRadius: RADIUS.round,
    backgroundColor: TINTS.action,
  },
  name: { flexShrink: 1 },
  card: {
    ...SURFACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
  },
});
