import {
  type FC,
  type PropsWithChildren,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../../domain/time';
import { COLORS, MARGIN, RADIUS } from '../../constants/theme';
import {
  type Feedback,
  FeedbackContext,
  type Question,
} from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { Column, Panel, Row } from './layout';
import { Text } from './Text';

type Asked = Question & { answer(confirmed: boolean): void };

const TOAST_TIME = 4 * SECOND;

const Dialog: FC<Asked> = ({
  title,
  body,
  confirmLabel,
  destructive,
  answer,
}) => {
  const { t } = useWording();
  useAndroidBack(() => answer(false));
  useAnnouncement(title);
  return (
    <View style={styles.scrim}>
      <Panel
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.dialog}
      >
        <Text type="heading" role="heading">
          {title}
        </Text>
        <Text color="muted">{body}</Text>
        <Row>
          <Button
            grow
            look="secondary"
            label={t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            grow
            look={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      </Panel>
    </View>
  );
};

/** The app's own dialog and toast, drawn above every screen and sheet. */
export const FeedbackProvider: FC<PropsWithChildren> = ({ children }) => {
  const { errorText } = useWording();
  const { top } = useSafeAreaInsets();
  const [asked, setAsked] = useState<Asked | null>(null);
  const [toast, setToast] = useState<{ text: string } | null>(null);
  useAnnouncement(toast?.text);

  useEffect(() => {
    const timer = toast
      ? setTimeout(() => setToast(null), TOAST_TIME)
      : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      toast: text => setToast({ text }),
      toastError: error => setToast({ text: errorText(error) }),
      confirm: question => {
        Keyboard.dismiss();
        return new Promise<boolean>(answer =>
          setAsked({ ...question, answer }),
        ).finally(() => setAsked(null));
      },
    }),
    [errorText],
  );

  return (
    <FeedbackContext value={feedback}>
      {/* Flattened, it would become a native view with each dialog, and re-parent every screen. */}
      <Column grow collapsable={false} aria-hidden={asked !== null}>
        {children}
      </Column>
      {asked ? <Dialog {...asked} /> : null}
      {toast ? (
        <Panel role="status" style={[styles.toast, { top: top + MARGIN }]}>
          <Text type="label" centred>
            {toast.text}
          </Text>
        </Panel>
      ) : null}
    </FeedbackContext>
  );
};

const RAISED = { backgroundColor: COLORS.raised, borderColor: COLORS.edge };

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: MARGIN,
    backgroundColor: COLORS.scrim,
  },
  dialog: { ...RAISED, padding: 20, borderRadius: RADIUS.large },
  toast: {
    ...RAISED,
    position: 'absolute',
    start: MARGIN,
    end: MARGIN,
    pointerEvents: 'none',
  },
});
