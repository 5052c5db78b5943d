import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import XIcon from 'lucide-react-native/icons/x';
import {
  createContext,
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MARGIN, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

export const InSheet = createContext(false);

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Fills the screen, with its title and footer staying put. Otherwise it fits its content. */
  tall?: boolean;
  footer?: ReactNode;
}

const TALL = ['94%'];

const Handle: FC = () => <View style={styles.handle} />;

const Ground: FC<Pick<ViewProps, 'style'>> = ({ style }) => (
  <View style={[style, styles.ground]} />
);

/** Open for as long as it is mounted. */
export const Sheet: FC<SheetProps> = ({
  title,
  onClose,
  tall = false,
  footer,
  children,
}) => {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(true);
  useAndroidBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    return () => {
      mounted.current = false;
    };
  }, []);

  const renderBackdrop = useCallback(
    ({ style }: BottomSheetBackdropProps) => (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => modal.current?.dismiss()}
        style={[style, styles.backdrop]}
      />
    ),
    [],
  );
  const heading = (
    <Row style={tall ? styles.inset : null}>
      <Column grow>
        <Text type="heading" role="heading">
          {title}
        </Text>
      </Column>
      <IconButton
        glyph={XIcon}
        label={t('common.close')}
        ground="raised"
        onPress={onClose}
      />
    </Row>
  );
  const clearOfHomeBar = { paddingBottom: bottom + MARGIN };

  return (
    <BottomSheetModal
      ref={modal}
      // The library reports a dismissal after unmounting too, when another sheet may be open.
      onDismiss={() => mounted.current && onClose()}
      stackBehavior="push"
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      enableContentPanningGesture={false}
      topInset={top}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}
    >
      <InSheet value>
        {tall ? heading : null}
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            gap={12}
            role="dialog"
            aria-label={title}
            style={[styles.inset, footer ? null : clearOfHomeBar]}
          >
            {tall ? null : heading}
            {children}
          </Column>
        </BottomSheetScrollView>
        {footer ? (
          <Row style={[styles.inset, styles.footer, clearOfHomeBar]}>
            {footer}
          </Row>
        ) : null}
      </InSheet>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  ground: {
    backgroundColor: COLORS.card,
    borderTopStartRadius: RADIUS.hero,
    borderTopEndRadius: RADIUS.hero,
    pointerEvents: 'none',
  },
  backdrop: { backgroundColor: COLORS.scrim },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.edge,
  },
  inset: { paddingHorizontal: MARGIN, paddingBottom: 12 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderColor: COLORS.line },
});
