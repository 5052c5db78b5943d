import { useQueryClient } from '@tanstack/react-query';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { FC, ReactElement } from 'react';
import { withoutTerms } from '../../../domain/requests/compose';
import type { WantedRequest } from '../../../domain/requests/request';
import { decodeSearch } from '../../../domain/search/params';
import type { Tone } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import { useGo } from '../../hooks/useGo';
import { placeText, rangeText, searchText } from '../../utils/describeSearch';
import { Column, Panel, Row } from '../common/layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CATEGORY_ICONS } from '../listing/CategoryTabs';

const STATUS_TONES: Record<WantedRequest['status'], Tone> = {
  pending: 'action',
  live: 'good',
  closed: 'muted',
  rejected: 'bad',
  removed: 'bad',
};

export interface RequestSummaryProps {
  request: WantedRequest;
  /** In a list, the requirements are cut short. */
  brief?: boolean;
}

export const RequestSummary: FC<RequestSummaryProps> = ({ request, brief }) => {
  const wording = useWording();
  const { t, format } = wording;
  const { category, emirate, status } = request;
  const isOwn = useUserId() === request.ownerId;
  return (
    <Column gap={6}>
      <Row wrap gap={6}>
        {isOwn ? (
          <Tag
            tone={STATUS_TONES[status]}
            label={t(`requests.status.${status}`)}
          />
        ) : null}
        <Tag
          icon={CATEGORY_ICONS[category]}
          label={t(`fields.categories.${category}`)}
        />
        <Tag icon={MapPinIcon} label={placeText(wording, emirate)} />
        <Text type="caption" color="muted">
          {format.ago(request.createdAt)}
        </Text>
      </Row>
      <Text type={brief ? 'strong' : 'title'} own>
        {request.title}
      </Text>
      <Text type="small" color="action">
        {searchText(wording, withoutTerms(decodeSearch(request.search)))}
      </Text>
      {request.requirements ? (
        <Text color="muted" own numberOfLines={brief ? 2 : undefined}>
          {request.requirements}
        </Text>
      ) : null}
      <Text type="strong">
        {t('requests.budget', {
          range: rangeText(wording, 'priceAED', {
            min: request.budgetMinAED,
            max: request.budgetMaxAED,
          }),
        })}
      </Text>
    </Column>
  );
};

export const WantedRow: FC<{ request: WantedRequest }> = ({ request }) => {
  const queryClient = useQueryClient();
  const go = useGo();
  const open = (): void => {
    queryClient.setQueryData(['requests', request.id], request);
    go.to('Request', { id: request.id });
  };
  return (
    <Touchable role="link" onPress={open}>
      <Panel>
        <RequestSummary request={request} brief />
      </Panel>
    </Touchable>
  );
};

export const renderRequest = (request: WantedRequest): ReactElement => (
  <WantedRow request={request} />
);
