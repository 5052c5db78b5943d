import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import {
  type FC,
  type PropsWithChildren,
  type ReactElement,
  startTransition,
  useState,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MARGIN, TINTS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOnline } from '../../hooks/data/useOnline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { RevealContext, useRevealer } from '../../hooks/useReveal';
import { ScrolledContext } from './BelowFold';
import { Header } from './Header';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface ScreenFrameProps extends PropsWithChildren {
  /** A title, or a `Header` of the screen's own. */
  header: string | ReactElement;
}

const OfflineStrip: FC = () => {
  const { t } = useWording();
  useAnnouncement(t('common.offline'));
  return (
    <Row role="status" style={styles.offline}>
      <Icon glyph={WifiOffIcon} size={14} color="caution" />
      <Text type="label" color="caution">
        {t('common.offline')}
      </Text>
    </Row>
  );
};

/** Keeps its content clear of the status bar and the keyboard. */
export const Screen: FC<ScreenFrameProps> = ({ header, children }) => {
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      {typeof header === 'string' ? <Header title={header} /> : header}
      {online ? null : <OfflineStrip />}
      {children}
    </KeyboardAvoidingView>
  );
};

export interface BodyProps extends PropsWithChildren {
  gap?: number;
  /** A form's tries at submitting. Each one scrolls to the first field with an error. */
  attempts?: number;
}

/** A screen's scrolling content, inside the page margins. */
export const Body: FC<BodyProps> = ({ gap = 18, attempts = 0, children }) => {
  const { scroller, content, reveal } = useRevealer(attempts);
  const [scrolled, setScrolled] = useState(false);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onScroll={
        scrolled ? undefined : () => startTransition(() => setScrolled(true))
      }
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
    >
      <Column
        ref={content}
        gap={gap}
        style={[styles.body, { paddingBottom: useBottomClearance() }]}
      >
        <RevealContext value={reveal}>
          <ScrolledContext value={scrolled}>{children}</ScrolledContext>
        </RevealContext>
      </Column>
    </ScrollView>
  );
};

/** What stays put between the header and the content. */
export const Pinned: FC<PropsWithChildren> = ({ children }) => (
  <Column gap={8} style={styles.pinned}>
    {children}
  </Column>
);

export const Footer: FC<PropsWithChildren> = ({ children }) => (
  <Column
    gap={8}
    style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom + 12 }]}
  >
    {children}
  </Column>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  offline: {
    justifyContent: 'center',
    padding: 5,
    marginBottom: 6,
    backgroundColor: TINTS.caution,
  },
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: MARGIN, paddingTop: 6 },
  pinned: { paddingHorizontal: MARGIN, paddingBottom: 8 },
  footer: {
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.page,
  },
});
