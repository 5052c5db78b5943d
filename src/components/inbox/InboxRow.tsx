import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import RocketIcon from 'lucide-react-native/icons/rocket';
import SearchIcon from 'lucide-react-native/icons/search';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  Notification,
  NotificationType,
} from '../../../domain/notifications/notification';
import { CENTRED, COLORS, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOpenNotification } from '../../hooks/inbox/useAlerts';
import { notificationText } from '../../utils/describeNotification';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIcon> = {
  message: MessagesSquareIcon,
  offer: HandCoinsIcon,
  listing_status: ClipboardCheckIcon,
  boost_expiry: RocketIcon,
  request: MegaphoneIcon,
  search_match: SearchIcon,
  price_drop: TrendingDownIcon,
  account: ShieldCheckIcon,
};

export const InboxRow: FC<{ notification: Notification }> = ({
  notification,
}) => {
  const wording = useWording();
  const open = useOpenNotification();
  const { title, body } = notificationText(wording, notification);
  const { read, type, createdAt } = notification;
  return (
    <Touchable
      role="link"
      accessibilityHint={read ? undefined : wording.t('inbox.unread')}
      onPress={() => open(notification)}
      style={[styles.row, !read && styles.unread]}
    >
      <View style={styles.icon}>
        <Icon
          glyph={NOTIFICATION_ICONS[type]}
          size={18}
          color={read ? 'muted' : 'action'}
        />
      </View>
      <Column grow gap={2}>
        <Text type="strong">{title}</Text>
        <Text type="small" color="muted" numberOfLines={3}>
          {body}
        </Text>
        <Text type="caption" color="muted">
          {wording.format.ago(createdAt)}
        </Text>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.line,
    borderStartWidth: 3,
    borderStartColor: COLORS.clear,
  },
  unread: { borderStartColor: COLORS.action, backgroundColor: COLORS.card },
  icon: {
    ...CENTRED,
    width: 38,
    height: 38,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.raised,
  },
});
