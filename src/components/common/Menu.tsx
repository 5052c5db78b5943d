import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, COLORS, SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  color?: Color;
  value?: string;
  count?: number;
}

export type MenuItems = (MenuItem | false)[];

export const Menu: FC<{ title?: string; items: MenuItems }> = ({
  title,
  items,
}) => (
  <Column gap={8}>
    {title ? (
      <Text type="kicker" color="muted" role="heading">
        {title}
      </Text>
    ) : null}
    <View style={styles.menu}>
      {items
        .filter(item => item !== false)
        .map(({ label, icon, onPress, color, value, count = 0 }, index) => (
          <Touchable
            key={index}
            onPress={onPress}
            style={[styles.item, index > 0 && styles.ruled]}
          >
            <Icon glyph={icon} color={color ?? 'muted'} />
            <Column grow>
              <Text color={color}>{label}</Text>
              {value ? (
                <Text type="small" color="muted" own>
                  {value}
                </Text>
              ) : null}
            </Column>
            <CountBadge count={count} />
            <Icon
              glyph={ChevronRightIcon}
              size={18}
              color="muted"
              directional
            />
          </Touchable>
        ))}
    </View>
  </Column>
);

/** A button that opens further actions in a sheet. */
export const MenuButton: FC<{ items: MenuItems; ground?: Color }> = ({
  items,
  ground,
}) => {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const closingFirst = (item: MenuItem): MenuItem => ({
    ...item,
    onPress: () => {
      setOpen(false);
      item.onPress();
    },
  });
  return (
    <>
      <IconButton
        glyph={EllipsisIcon}
        label={t('common.options')}
        ground={ground}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <Sheet title={t('common.options')} onClose={() => setOpen(false)}>
          <Menu items={items.map(item => item && closingFirst(item))} />
        </Sheet>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  menu: { ...SURFACE, overflow: 'hidden' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  ruled: { borderTopWidth: 1, borderColor: COLORS.line },
});
