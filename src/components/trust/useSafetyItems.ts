import BanIcon from 'lucide-react-native/icons/ban';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReportTarget } from '../../../domain/trust/report';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { BLOCKED_USERS } from '../../hooks/account/idSets';
import { useHasId } from '../../hooks/data/useIdSet';
import type { MenuItem } from '../common/Menu';

/** Report and Block, as every menu about someone else offers them. */
export const useSafetyItems = (
  target: ReportTarget,
  userId: string,
): MenuItem[] => {
  const { t } = useWording();
  const perform = useIntent();
  const type = useHasId(BLOCKED_USERS, userId) ? 'unblock' : 'block';
  return [
    {
      label: t(`trust.report.${target.targetType}`),
      icon: FlagIcon,
      onPress: () => perform({ type: 'open', to: ['Report', target] }),
    },
    {
      label: t(`trust.${type}`),
      icon: BanIcon,
      color: 'bad',
      onPress: () => perform({ type, userId }),
    },
  ];
};
