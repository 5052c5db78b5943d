import CheckIcon from 'lucide-react-native/icons/check';
import type { FC } from 'react';
import type { WantedRequest } from '../../../domain/requests/request';
import { useWording } from '../../context/LocaleContext';
import { useCall } from '../../hooks/data/useAction';
import { Button } from '../common/Button';
import { Tag } from '../common/Tag';

export const AnswerButton: FC<{
  request: WantedRequest;
  listingId: string;
}> = ({ request, listingId }) => {
  const { t } = useWording();
  const answer = useCall('answerRequest');
  return request.answerIds.includes(listingId) ? (
    <Tag tone="good" icon={CheckIcon} label={t('requests.answered')} />
  ) : (
    <Button
      small
      label={t('requests.answer')}
      busy={answer.busy}
      onPress={() => answer.run({ requestId: request.id, listingId })}
    />
  );
};
