import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HeartIcon from 'lucide-react-native/icons/heart';
import HouseIcon from 'lucide-react-native/icons/house';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { CENTRED, COLORS, DOCK, RADIUS, SURFACE } from '../../constants/theme';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { useUnreadChats } from '../../hooks/inbox/useUnread';
import type { TabRoutes } from '../../navigation/routes';
import { CountBadge } from '../common/CountBadge';
import { Fade } from '../common/Fade';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: HouseIcon,
  Saved: HeartIcon,
  Chats: MessagesSquareIcon,
  More: LayoutGridIcon,
};

export const Dock: FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
  const { t } = useWording();
  const perform = useIntent();
  const unreadChats = useUnreadChats().length;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const label = t(`home.tabs.${name}`);
    const color = index === state.index ? 'action' : 'muted';
    const unread = name === 'Chats' ? unreadChats : 0;
    const press = (): void => {
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    };
    return (
      <Touchable
        key={name}
        role="link"
        accessibilityState={{ selected: index === state.index }}
        aria-label={
          unread > 0 ? t('common.withUnread', { label, unread }) : label
        }
        onPress={press}
        style={styles.tab}
      >
        <Icon glyph={ICONS[name]} size={22} color={color} />
        <Text
          type="tag"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </Text>
        <CountBadge count={unread} style={styles.badge} />
      </Touchable>
    );
  });

  return (
    <Row
      role="navigation"
      gap={0}
      style={[styles.dock, { bottom: insets.bottom + 12 }]}
    >
      {tabs.slice(0, 2)}
      <Touchable
        aria-label={t('post.title')}
        onPress={() => perform({ type: 'open', to: ['Post', undefined] })}
        style={styles.post}
      >
        <Fade color={COLORS.actionDeep} from={0} />
        <Icon glyph={PlusIcon} size={26} />
      </Touchable>
      {tabs.slice(2)}
    </Row>
  );
};

const styles = StyleSheet.create({
  dock: {
    ...SURFACE,
    position: 'absolute',
    start: 14,
    end: 14,
    height: DOCK.height,
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
    borderColor: COLORS.edge,
    boxShadow: `0 8px 28px ${COLORS.page}`,
  },
  tab: { ...CENTRED, flex: 1, alignSelf: 'stretch', gap: 2 },
  badge: { position: 'absolute', top: 5, start: '56%' },
  post: {
    ...CENTRED,
    width: 50,
    height: 50,
    marginHorizontal: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.action,
  },
});
