import type { FC } from 'react';
import { useWording } from '../../context/LocaleContext';
import { useOnline } from '../../hooks/data/useOnline';
import { useGo } from '../../hooks/useGo';
import { hasCode } from '../../services/failure';
import { Button } from '../common/Button';
import { ErrorLine, Failure } from '../common/ErrorLine';
import { Footer } from '../common/Screen';
import { Text } from '../common/Text';
import type { StepProps } from './CategoryStep';

export const WizardFooter: FC<StepProps> = ({ wizard }) => {
  const { t } = useWording();
  const go = useGo();
  const online = useOnline();
  const { draft, uploads, submit } = wizard;

  if (draft.step !== 'review') {
    return (
      <Footer>
        <ErrorLine text={wizard.hasErrors ? t('post.fixFields') : undefined} />
        <Button label={t('common.next')} onPress={wizard.next} />
      </Footer>
    );
  }
  const unfinished = draft.media.filter(({ url }) => !url);
  const failed = unfinished.some(({ id }) => uploads.progress[id] === 'failed');
  return (
    <Footer>
      <Failure error={submit.error} />
      {hasCode(submit.error, 'own-login-number') ? (
        <Button
          look="secondary"
          label={t('post.changeNumber')}
          onPress={() => go.to('ChangeContact', { kind: 'phone' })}
        />
      ) : null}
      {failed ? (
        <Button
          look="danger"
          label={t('post.fixUploads')}
          onPress={() => wizard.goTo('media')}
        />
      ) : null}
      {!failed && (!online || unfinished.length > 0) ? (
        <Text type="small" color="caution">
          {t(online ? 'post.stillUploading' : 'post.offlineDraft')}
        </Text>
      ) : null}
      <Button
        label={t(draft.listingId ? 'post.saveChanges' : 'post.submit')}
        disabled={!online || unfinished.length > 0}
        busy={submit.busy}
        onPress={wizard.next}
      />
    </Footer>
  );
};
