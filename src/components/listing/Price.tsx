import type { FC } from 'react';
import type { ListingFacts } from '../../../domain/listing/listing';
import type { TypeName } from '../../constants/typography';
import { useWording } from '../../context/LocaleContext';
import { Money } from '../common/Money';

export interface PriceProps {
  listing: Pick<ListingFacts, 'priceAED' | 'attrs'>;
  type?: TypeName;
}

export const Price: FC<PriceProps> = ({
  listing: { priceAED, attrs },
  type,
}) => {
  const { t, format } = useWording();
  return (
    <Money
      amount={format.number(priceAED)}
      type={type}
      per={attrs.rentPeriod ? t(`listing.per.${attrs.rentPeriod}`) : undefined}
    />
  );
};
