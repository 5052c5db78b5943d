import { useIsFocused } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../domain/account/user';
import {
  type Draft,
  DRAFT_STEPS,
  type DraftStep,
} from '../../../domain/listing/draft';
import { COLORS, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useWizard } from '../../hooks/post/useWizard';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useGo } from '../../hooks/useGo';
import { SuspensionBanner } from '../account/SuspensionBanner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LanguageSwitch } from '../common/LanguageSwitch';
import { Row } from '../common/layout';
import { Body, Pinned, Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { AlertsPrompt } from '../inbox/AlertsPrompt';
import { CategoryStep, type StepProps } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { LocationStep } from './LocationStep';
import { MediaStep } from './MediaStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';
import { WizardFooter } from './WizardFooter';

const STEP_VIEWS: Record<DraftStep, FC<StepProps>> = {
  category: CategoryStep,
  details: DetailsStep,
  media: MediaStep,
  location: LocationStep,
  price: PriceStep,
  review: ReviewStep,
};

const NUMBERED_STEPS = DRAFT_STEPS.filter(step => step !== 'review');

const Submitted: FC<{ waiting: boolean }> = ({ waiting }) => {
  const { t } = useWording();
  const go = useGo();
  return (
    <Body>
      <EmptyState
        icon={CircleCheckIcon}
        tone="good"
        title={t(waiting ? 'post.sentTitle' : 'post.savedTitle')}
        body={t(waiting ? 'post.sentBody' : 'post.savedBody')}
      >
        {waiting ? <AlertsPrompt body={t('post.alertsPrompt')} /> : null}
        <Button
          label={t('mine.title')}
          onPress={() =>
            go.backTo('MyListings', { shelf: waiting ? 'pending' : 'live' })
          }
        />
      </EmptyState>
    </Body>
  );
};

export const PostWizard: FC<{ user: User; initial: Draft }> = ({
  user,
  initial,
}) => {
  const { t } = useWording();
  const wizard = useWizard(user, initial);
  const { draft, result, stops } = wizard;
  const back = result ? null : wizard.back;
  const index = DRAFT_STEPS.indexOf(draft.step);
  const StepView = STEP_VIEWS[draft.step];

  useAndroidBack(useIsFocused() ? back : null);

  return (
    <Screen
      header={
        <Header
          title={t(draft.listingId ? 'post.editTitle' : 'post.title')}
          onBack={back}
        >
          {result ? null : <LanguageSwitch />}
        </Header>
      }
    >
      {result ? (
        <Submitted waiting={result.waiting} />
      ) : (
        <>
          <Pinned>
            <Row aria-hidden gap={4}>
              {NUMBERED_STEPS.map((step, position) => (
                <View
                  key={step}
                  style={[styles.bar, position <= index && styles.reached]}
                />
              ))}
            </Row>
          </Pinned>
          <Body key={draft.step} attempts={stops}>
            <SuspensionBanner />
            <Section
              kicker={
                draft.step === 'review'
                  ? t('post.lastLook')
                  : t('post.stepOf', {
                      step: index + 1,
                      total: NUMBERED_STEPS.length,
                    })
              }
              title={t(`post.steps.${draft.step}`)}
            />
            <StepView wizard={wizard} />
          </Body>
          {draft.step === 'category' ? null : <WizardFooter wizard={wizard} />}
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.edge,
  },
  reached: { backgroundColor: COLORS.action },
});
