import type { FC } from 'react';
import type { Listing } from '../../../domain/listing/listing';
import { useWording } from '../../context/LocaleContext';
import { usePriceGuide } from '../../hooks/listing/usePriceGuide';
import { BelowFold } from '../common/BelowFold';
import { Section } from '../common/Section';
import { CardStrip } from '../listing/CardStrip';
import { GuideChart } from './GuideChart';

const SIMILAR_SHOWN = 8;

export const GuideSection: FC<{ listing: Listing }> = ({ listing }) => {
  const { t } = useWording();
  const guide = usePriceGuide(listing);
  return guide ? (
    <>
      <Section title={t('guide.title')}>
        <GuideChart guide={guide} priceAED={listing.priceAED} />
      </Section>
      <Section title={t('guide.similar')}>
        <BelowFold height={210}>
          <CardStrip cards={guide.comparables.slice(0, SIMILAR_SHOWN)} />
        </BelowFold>
      </Section>
    </>
  ) : null;
};
