import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { FC, PropsWithChildren } from 'react';
import { EMIRATE_NAMES } from '../../../domain/catalog/emirates';
import type { ListingFacts } from '../../../domain/listing/listing';
import { useWording } from '../../context/LocaleContext';
import { headline, keyFacts } from '../../utils/describeListing';
import { Column, Row } from '../common/layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Price } from '../listing/Price';

export interface OverviewProps extends PropsWithChildren {
  facts: ListingFacts;
  /** Stops after the price. */
  brief?: boolean;
}

/** The top of a listing, which a card alone is enough to draw. */
export const Overview: FC<OverviewProps> = ({ facts, brief, children }) => {
  const wording = useWording();
  return (
    <Column gap={8}>
      {children}
      <Text type="title" role="heading">
        {headline(wording, facts)}
      </Text>
      <Text color="muted" own>
        {facts.title}
      </Text>
      <Price listing={facts} type="figureHuge" />
      {brief ? null : (
        <Row wrap gap={6}>
          <Tag
            tone="action"
            icon={MapPinIcon}
            label={EMIRATE_NAMES[facts.emirate][wording.locale]}
          />
          {keyFacts(wording, facts).map(fact => (
            <Tag key={fact} label={fact} />
          ))}
        </Row>
      )}
    </Column>
  );
};
