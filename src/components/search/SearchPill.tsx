import SearchIcon from 'lucide-react-native/icons/search';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SURFACE, TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface SearchPillProps {
  text: string;
  onPress(): void;
  onFilters(): void;
}

export const SearchPill: FC<SearchPillProps> = ({
  text,
  onPress,
  onFilters,
}) => {
  const { t } = useWording();
  const isNarrow = useIsNarrow();
  return (
    <Row grow gap={0} style={styles.pill}>
      <Touchable aria-label={text} onPress={onPress} style={styles.text}>
        <Icon glyph={SearchIcon} size={18} />
        <Column grow>
          <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {isNarrow ? t('search.shortPrompt') : text}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        glyph={SlidersHorizontalIcon}
        size={18}
        color="ink"
        ground="action"
        label={t('search.filters')}
        onPress={onFilters}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {
    ...SURFACE,
    borderColor: COLORS.edge,
    borderRadius: RADIUS.round,
    padding: 2,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingStart: 12,
  },
});
