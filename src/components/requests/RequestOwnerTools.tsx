import type { FC } from 'react';
import {
  canCloseRequest,
  canEditRequest,
  type WantedRequest,
} from '../../../domain/requests/request';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useCall } from '../../hooks/data/useAction';
import { useGo } from '../../hooks/useGo';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { Section } from '../common/Section';
import { AlertsPrompt } from '../inbox/AlertsPrompt';
import { ListingById } from '../listing/ListingById';
import { GroundsBanner } from '../trust/Grounds';

const ANSWERS_SHOWN = 10;

export const RequestOwnerTools: FC<{ request: WantedRequest }> = ({
  request,
}) => {
  const { t } = useWording();
  const { confirm } = useFeedback();
  const go = useGo();
  const { id, status, answerIds } = request;
  const change = useCall('changeRequest', {
    onDone: (_, { move }) => move === 'delete' && go.back(),
  });
  const remove = async (): Promise<void> => {
    if (
      await confirm({
        title: t('requests.deleteTitle'),
        body: t('mine.warn.delete'),
        confirmLabel: t('mine.delete'),
        destructive: true,
      })
    ) {
      change.run({ id, move: 'delete' });
    }
  };
  return (
    <>
      <GroundsBanner
        title={t(`requests.status.${status}`)}
        reason={request.rejectReason}
        note={request.rejectNote}
      />
      <Row>
        {canEditRequest(request) ? (
          <Button
            grow
            small
            look="secondary"
            label={t('common.edit')}
            onPress={() => go.to('RequestForm', { id })}
          />
        ) : null}
        {canCloseRequest(request) ? (
          <Button
            grow
            small
            look="secondary"
            label={t('requests.close')}
            disabled={change.busy}
            onPress={() => change.run({ id, move: 'close' })}
          />
        ) : null}
        <Button
          grow
          small
          look="danger"
          label={t('mine.delete')}
          disabled={change.busy}
          onPress={remove}
        />
      </Row>
      <AlertsPrompt body={t('saved.alertsPrompt')} />
      {answerIds.length > 0 ? (
        <Section title={t('requests.answers')}>
          {answerIds.slice(0, ANSWERS_SHOWN).map(listingId => (
            <ListingById key={listingId} id={listingId} />
          ))}
        </Section>
      ) : null}
    </>
  );
};
