import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { Category } from '../../../domain/listing/category';
import type { Sort } from '../../../domain/search/search';
import { RADIUS, SURFACE, TINTS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOpenListing } from '../../hooks/listing/useOpenListing';
import { useShowcase } from '../../hooks/search/useShowcase';
import { useGo } from '../../hooks/useGo';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Pager } from '../common/Pager';
import { Section, type SectionProps } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CardStrip } from '../listing/CardStrip';
import { PosterCard } from '../listing/PosterCard';

/** Any lower, and a poster's words would crowd its photo. */
const CAROUSEL_HEIGHT = 280;

/** What Home shows above the newest listings. */
export const HomeLead: FC<{ category: Category }> = ({ category }) => {
  const { t } = useWording();
  const go = useGo();
  const open = useOpenListing();
  const vip = useShowcase('carousel', category);
  const featured = useShowcase('strip', category);
  const seeAll = (sort: Sort): SectionProps['action'] => ({
    label: t('common.seeAll'),
    onPress: () => go.to('Results', { category, sort }),
  });

  return (
    <>
      {vip ? null : <Skeleton heights={[CAROUSEL_HEIGHT]} />}
      {vip?.length ? (
        <Pager
          key={vip.map(({ id }) => id).join()}
          testID="vip-carousel"
          rotating
          items={vip}
          style={styles.carousel}
          renderItem={(card, { guard }) => (
            <PosterCard card={card} onPress={guard(() => open(card))} />
          )}
        />
      ) : null}
      {featured?.length ? (
        <Section
          kicker={t('home.featuredKicker')}
          title={t('home.featured')}
          action={seeAll('featured')}
        >
          <CardStrip key={category} testID="featured-strip" cards={featured} />
        </Section>
      ) : null}
      <Touchable
        role="link"
        onPress={() => go.to('Requests')}
        style={styles.wanted}
      >
        <Icon glyph={MegaphoneIcon} size={26} color="action" directional />
        <Column grow>
          <Text type="strong">{t('requests.title')}</Text>
          <Text type="small" color="muted">
            {t('home.wanted')}
          </Text>
        </Column>
        <Icon glyph={ChevronRightIcon} color="action" directional />
      </Touchable>
      <Section
        kicker={t('home.newestKicker')}
        title={t('home.newest')}
        action={seeAll('newest')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  carousel: {
    width: '100%',
    minHeight: CAROUSEL_HEIGHT,
    aspectRatio: 5 / 4,
    borderRadius: RADIUS.hero,
  },
  wanted: {
    ...SURFACE,
    backgroundColor: TINTS.action,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
  },
});
