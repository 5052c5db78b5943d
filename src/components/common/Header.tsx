import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { MARGIN } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useGo } from '../../hooks/useGo';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface HeaderProps extends PropsWithChildren {
  title?: string;
  /** A tab's own screen, with nothing to go back to. */
  root?: boolean;
  onBack?: (() => void) | null;
}

export const Header: FC<HeaderProps> = ({ title, root, onBack, children }) => {
  const { t } = useWording();
  const go = useGo();
  return (
    <Row gap={4} style={[styles.header, root && styles.root]}>
      {root ? null : (
        <IconButton
          glyph={ChevronLeftIcon}
          size={26}
          directional
          label={t('common.back')}
          onPress={onBack ?? go.back}
        />
      )}
      {title === undefined ? null : (
        <Column grow>
          {title ? (
            <Text
              type={root ? 'display' : 'heading'}
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : null}
        </Column>
      )}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 58, paddingHorizontal: 6 },
  root: { minHeight: 68, paddingHorizontal: MARGIN },
});
