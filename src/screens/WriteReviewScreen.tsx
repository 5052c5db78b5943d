import type { FC } from 'react';
import { checkReview } from '../../domain/trust/review';
import { Button } from '../components/common/Button';
import { Failure } from '../components/common/ErrorLine';
import { FieldFrame } from '../components/common/FieldFrame';
import { Body, Footer, Screen } from '../components/common/Screen';
import { TextField } from '../components/common/TextField';
import { PersonName } from '../components/trust/Person';
import { StarPicker } from '../components/trust/Stars';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';
import { useCall } from '../hooks/data/useAction';
import { useForm } from '../hooks/useForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import type { ScreenProps } from '../navigation/routes';

export const WriteReviewScreen: FC<ScreenProps<'WriteReview'>> = ({
  route: {
    params: { id },
  },
  navigation,
}) => {
  const { t } = useWording();
  const { toast } = useFeedback();
  const post = useCall('postReview', {
    inline: true,
    onDone: () => {
      toast(t('trust.reviewed'));
      release();
      navigation.goBack();
    },
  });
  const form = useForm(
    { stars: null as number | null, text: '' },
    checkReview,
    review => post.run({ ...review, sellerId: id }),
  );
  const release = useLeaveGuard(form.values.text !== '');
  return (
    <Screen header={t('trust.writeReview')}>
      <Body>
        <PersonName userId={id} type="title" />
        <FieldFrame label={t('trust.rating')} error={form.errorOf('stars')}>
          <StarPicker
            value={form.values.stars}
            onChange={stars => form.set({ stars })}
          />
        </FieldFrame>
        <TextField
          {...form.text('text')}
          label={t('trust.yourReview')}
          hint={t('trust.reviewHint')}
          multiline
        />
      </Body>
      <Footer>
        <Failure error={post.error} />
        <Button
          label={t('trust.postReview')}
          busy={post.busy}
          onPress={form.submit}
        />
      </Footer>
    </Screen>
  );
};
