import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShieldXIcon from 'lucide-react-native/icons/shield-x';
import { type FC, useState } from 'react';
import { REASONS_FOR } from '../../../domain/moderation/verdict';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useCall } from '../../hooks/data/useAction';
import { useDoc } from '../../hooks/data/useDoc';
import { MenuButton, type MenuItems } from '../common/Menu';
import { GroundsSheet } from './Grounds';
import { useSafetyItems } from './useSafetyItems';

/** Report and Block and, for a moderator, Suspend or Restore. */
export const PersonMenu: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  const { toast } = useFeedback();
  const isModerator = useAccount()?.role === 'moderator';
  const subject = useDoc('users', isModerator ? userId : null, {
    moderating: true,
  }).data;
  const [suspending, setSuspending] = useState(false);
  const rule = useCall('setSuspension', {
    onDone: (_, { grounds }) =>
      toast(t(`moderation.decisions.${grounds ? 'suspended' : 'restored'}`)),
  });
  const items: MenuItems = useSafetyItems(
    { targetType: 'user', targetId: userId },
    userId,
  );

  if (subject) {
    items.push(
      subject.suspension
        ? {
            label: t('moderation.restoreUser'),
            icon: ShieldCheckIcon,
            color: 'caution',
            onPress: () => rule.run({ userId, grounds: null }),
          }
        : {
            label: t('moderation.suspendUser'),
            icon: ShieldXIcon,
            color: 'caution',
            onPress: () => setSuspending(true),
          },
    );
  }
  return (
    <>
      <MenuButton items={items} />
      {suspending ? (
        <GroundsSheet
          action={t('moderation.suspendUser')}
          reasons={REASONS_FOR.conduct}
          onClose={() => setSuspending(false)}
          onChoose={grounds => rule.run({ userId, grounds })}
        />
      ) : null}
    </>
  );
};
