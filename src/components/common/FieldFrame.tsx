import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useRevealed } from '../../hooks/useReveal';
import { ErrorLine } from './ErrorLine';
import { Column } from './layout';
import { Text } from './Text';

export interface FieldFrameProps extends PropsWithChildren {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A label above, and an error or else a hint below. */
export const FieldFrame: FC<FieldFrameProps> = ({
  label,
  optional,
  hint,
  error,
  grow,
  children,
}) => {
  const { t } = useWording();
  const frame = useRevealed(Boolean(error));
  return (
    <Column ref={frame} gap={6} grow={grow} style={styles.frame}>
      <Text type="label" color="muted">
        {optional ? t('common.optional', { label }) : label}
      </Text>
      {children}
      <ErrorLine text={error} />
      {hint && !error ? (
        <Text type="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
};

export const FIELD_BOX = {
  minHeight: 50,
  paddingHorizontal: 14,
  borderRadius: RADIUS.field,
  borderWidth: 1,
  borderColor: COLORS.edge,
  backgroundColor: COLORS.raised,
} as const;

const styles = StyleSheet.create({ frame: { alignSelf: 'stretch' } });
