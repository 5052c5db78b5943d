import type { FC, PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { MARGIN, SURFACE } from '../../constants/theme';

interface FlowProps extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  /** Takes the space that its neighbours leave. */
  grow?: boolean;
}

export const Column: FC<FlowProps> = ({ gap, grow, style, ...rest }) => (
  <View {...rest} style={[{ gap }, grow && styles.grow, style]} />
);

export interface RowProps extends FlowProps {
  wrap?: boolean;
  apart?: boolean;
}

export const Row: FC<RowProps> = ({
  gap = 8,
  grow,
  wrap,
  apart,
  style,
  ...rest
}) => (
  <View
    {...rest}
    style={[
      styles.row,
      { gap },
      grow && styles.grow,
      wrap && styles.wrap,
      apart && styles.apart,
      style,
    ]}
  />
);

export const Panel: FC<FlowProps> = ({ gap = 12, style, ...rest }) => (
  <Column {...rest} gap={gap} style={[styles.panel, style]} />
);

/** A row that scrolls sideways, out to the edges of a page with margins. */
export const Strip: FC<
  PropsWithChildren<{ gap?: number; testID?: string }>
> = ({ gap = 8, ...rest }) => (
  <ScrollView
    {...rest}
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={[styles.stripContent, { gap }]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  apart: { justifyContent: 'space-between' },
  panel: { ...SURFACE, padding: 14 },
  strip: { marginHorizontal: -MARGIN, flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: MARGIN, flexGrow: 1 },
});
