import { type FC, type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Reason } from '../../../domain/moderation/verdict';
import type { Millis } from '../../../domain/time';
import { TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import type { Decide } from '../../hooks/moderation/useQueue';
import { useGo } from '../../hooks/useGo';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Panel, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GroundsSheet } from '../trust/Grounds';
import { PersonName } from '../trust/Person';

export interface VerdictCardProps extends PropsWithChildren {
  ownerId: string;
  since: Millis | null;
  reasons: readonly Reason[];
  onDecide: Decide;
  labels?: { against: string; inFavour: string };
}

/** An item in a queue: whose it is, what it holds, and the two verdicts. */
export const VerdictCard: FC<VerdictCardProps> = ({
  ownerId,
  since,
  reasons,
  onDecide,
  labels,
  children,
}) => {
  const { t, format } = useWording();
  const go = useGo();
  const [rejecting, setRejecting] = useState(false);
  const {
    against = t('moderation.reject'),
    inFavour = t('moderation.approve'),
  } = labels ?? {};
  return (
    <Panel testID="queue-item">
      <Touchable
        role="link"
        onPress={() => go.to('Seller', { id: ownerId })}
        style={styles.owner}
      >
        <PersonName userId={ownerId} />
        {since === null ? null : (
          <Text type="caption" color="muted">
            {format.ago(since)}
          </Text>
        )}
      </Touchable>
      {children}
      {useUserId() === ownerId ? (
        <Banner tone="muted" body={t('errors.own-item')} />
      ) : (
        <Row>
          <Button
            grow
            look="danger"
            label={against}
            onPress={() => setRejecting(true)}
          />
          <Button
            grow
            look="approve"
            label={inFavour}
            onPress={() => onDecide(null)}
          />
        </Row>
      )}
      {rejecting ? (
        <GroundsSheet
          action={against}
          reasons={reasons}
          onChoose={onDecide}
          onClose={() => setRejecting(false)}
        />
      ) : null}
    </Panel>
  );
};

export interface CaseProps<Item> {
  item: Item;
  onDecide: Decide;
}

const styles = StyleSheet.create({
  owner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: TOUCH,
    marginVertical: -8,
  },
});
