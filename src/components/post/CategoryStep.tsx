import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../domain/listing/category';
import { withCategory } from '../../../domain/listing/draft';
import { CENTRED, RADIUS, SURFACE, TINTS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import type { Wizard } from '../../hooks/post/useWizard';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CATEGORY_ICONS } from '../listing/CategoryTabs';
import { DraftList } from './DraftList';

export interface StepProps {
  wizard: Wizard;
}

export const CategoryStep: FC<StepProps> = ({ wizard: { draft, change } }) => {
  const { t } = useWording();
  return (
    <>
      {CATEGORIES.map(category => (
        <Touchable
          key={category}
          onPress={() => change(current => withCategory(current, category))}
          style={styles.card}
        >
          <View style={styles.halo}>
            <Icon glyph={CATEGORY_ICONS[category]} size={26} color="action" />
          </View>
          <Column grow>
            <Text type="heading">{t(`post.categories.${category}`)}</Text>
            <Text type="small" color="muted">
              {t(`post.categoryHints.${category}`)}
            </Text>
          </Column>
          <Icon glyph={ChevronRightIcon} color="muted" directional />
        </Touchable>
      ))}
      <DraftList except={draft.id} />
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    ...SURFACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: RADIUS.large,
  },
  halo: {
    ...CENTRED,
    width: 56,
    height: 56,
    borderRadius: RADIUS.row,
    backgroundColor: TINTS.action,
  },
});
