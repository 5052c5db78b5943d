import { useQuery } from '@tanstack/react-query';
import type { FC } from 'react';
import { listingsFitting } from '../../../domain/requests/browse';
import type { WantedRequest } from '../../../domain/requests/request';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { Column } from '../common/layout';
import { Section } from '../common/Section';
import { ListingRow } from '../listing/ListingRow';
import { AnswerButton } from './AnswerButton';

/** The viewer's own listings that fit someone's request. */
export const OwnFits: FC<{ request: WantedRequest; userId: string }> = ({
  request,
  userId,
}) => {
  const { source } = useEnvironment();
  const { t } = useWording();
  const cards = useQuery({
    queryKey: ['listingCards', 'fitting', request.search, userId],
    queryFn: () => listingsFitting(source, request, userId),
  }).data;
  return cards?.length ? (
    <Section title={t('requests.yoursFit')}>
      {cards.map(card => (
        <Column key={card.id} gap={8}>
          <ListingRow card={card} withoutHeart />
          <AnswerButton request={request} listingId={card.id} />
        </Column>
      ))}
    </Section>
  ) : null;
};
