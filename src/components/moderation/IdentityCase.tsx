import { useQuery } from '@tanstack/react-query';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { REASONS_FOR } from '../../../domain/moderation/verdict';
import {
  IDENTITY_PARTS,
  type IdentityCheck,
} from '../../../domain/trust/identity';
import { RADIUS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { call } from '../../services/calls';
import { Waiting } from '../common/Loaded';
import { type CaseProps, VerdictCard } from './VerdictCard';

export const IdentityCase: FC<CaseProps<IdentityCheck>> = ({
  item: { id, userId, queuedAt },
  onDecide,
}) => {
  const { backend, device } = useEnvironment();
  const { t } = useWording();
  const images = useQuery({
    queryKey: ['moderation', 'identity', id],
    queryFn: () => call(backend, 'identityImages', { id }),
    gcTime: 0,
  });
  const urls = images.data;
  return (
    <VerdictCard
      ownerId={userId}
      since={queuedAt}
      reasons={REASONS_FOR.identity}
      onDecide={onDecide}
    >
      {urls ? (
        IDENTITY_PARTS.map(part => (
          <device.Picture
            key={part}
            uri={urls[part]}
            confidential
            fit="contain"
            label={t(`identity.parts.${part}`)}
            style={styles.image}
          />
        ))
      ) : (
        <Waiting on={images} skeleton={[200]} />
      )}
    </VerdictCard>
  );
};

const styles = StyleSheet.create({
  image: { aspectRatio: 8 / 5, borderRadius: RADIUS.field },
});
