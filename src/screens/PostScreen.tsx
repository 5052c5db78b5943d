import { type FC, useEffect } from 'react';
import { isMember } from '../../domain/account/user';
import { idSchema } from '../../domain/calls/call';
import { blankDraft } from '../../domain/listing/draft';
import { MembersOnly } from '../components/account/MembersOnly';
import { Screen } from '../components/common/Screen';
import { PostWizard } from '../components/post/PostWizard';
import { useWording } from '../context/LocaleContext';
import { useAccount } from '../hooks/account/useAccount';
import { useDrafts } from '../hooks/post/useDrafts';
import type { ScreenProps } from '../navigation/routes';
import { newId } from '../utils/newId';

export const PostScreen: FC<ScreenProps<'Post'>> = ({ route, navigation }) => {
  const { t } = useWording();
  const account = useAccount();
  const { drafts } = useDrafts();
  const draftId = idSchema.safeParse(route.params?.draftId).data;

  // With its id in the route, the same draft is open again after a restart.
  useEffect(() => {
    if (!draftId) {
      navigation.setParams({ draftId: newId() });
    }
  }, [draftId, navigation]);

  if (!isMember(account) || !drafts || !draftId) {
    return (
      <Screen header={t('post.title')}>
        <MembersOnly>{() => null}</MembersOnly>
      </Screen>
    );
  }
  return (
    <PostWizard
      key={draftId}
      user={account}
      initial={
        drafts.find(({ id }) => id === draftId) ??
        blankDraft(draftId, account.phone !== null)
      }
    />
  );
};
