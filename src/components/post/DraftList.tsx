import TrashIcon from 'lucide-react-native/icons/trash';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { SURFACE } from '../../constants/theme';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useDrafts } from '../../hooks/post/useDrafts';
import { useGo } from '../../hooks/useGo';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CATEGORY_ICONS } from '../listing/CategoryTabs';

export interface DraftListProps {
  /** The draft that the wizard has open. Choosing another then takes its place. */
  except?: string;
}

export const DraftList: FC<DraftListProps> = ({ except }) => {
  const { t } = useWording();
  const { confirm } = useFeedback();
  const go = useGo();
  const { drafts = [], discard } = useDrafts();
  const others = drafts.filter(({ id, touched }) => touched && id !== except);
  const question = {
    title: t('post.discardDraft'),
    body: t('common.discardBody'),
    confirmLabel: t('common.discard'),
    destructive: true,
  };

  return others.length === 0 ? null : (
    <FieldFrame label={t('post.drafts')}>
      {others.map(draft => (
        <Row key={draft.id} style={styles.row}>
          <Touchable
            onPress={() =>
              go[except ? 'instead' : 'to']('Post', { draftId: draft.id })
            }
            style={styles.link}
          >
            <Icon glyph={CATEGORY_ICONS[draft.category]} color="muted" />
            <Column grow>
              <Text type="strong" own numberOfLines={1}>
                {draft.title.trim() || t(`post.categories.${draft.category}`)}
              </Text>
              <Text type="caption" color="action">
                {t(
                  draft.listingId ? 'post.continueEdit' : 'post.continueDraft',
                )}
              </Text>
            </Column>
          </Touchable>
          <IconButton
            glyph={TrashIcon}
            color="muted"
            label={t('post.discardDraft')}
            onPress={async () => (await confirm(question)) && discard(draft)}
          />
        </Row>
      ))}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { ...SURFACE, paddingStart: 14, paddingEnd: 4 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
});
