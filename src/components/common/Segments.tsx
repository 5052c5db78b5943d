import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTRED, COLORS, RADIUS, SURFACE, TOUCH } from '../../constants/theme';
import { Icon } from './Icon';
import { Strip } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentsProps<Value extends string> {
  values: readonly Value[];
  value: Value;
  labelOf(value: Value): string;
  icons?: Record<Value, LucideIcon>;
  onChange(value: NoInfer<Value>): void;
}

/** Tabs that share the width, and scroll once their labels no longer fit. */
export const Segments = <Value extends string>({
  values,
  value,
  labelOf,
  icons,
  onChange,
}: SegmentsProps<Value>): ReactElement => (
  <Strip>
    <View role="tablist" style={styles.track}>
      {values.map(option => {
        const selected = option === value;
        const color = selected ? 'ink' : 'muted';
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option)}
            style={[styles.segment, selected && styles.selected]}
          >
            {icons ? (
              <Icon glyph={icons[option]} size={16} color={color} />
            ) : null}
            <Text type="label" color={color}>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </Strip>
);

const styles = StyleSheet.create({
  track: {
    ...SURFACE,
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
  },
  segment: {
    ...CENTRED,
    flexGrow: 1,
    flexDirection: 'row',
    gap: 5,
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: 9,
    borderRadius: RADIUS.round,
  },
  selected: { backgroundColor: COLORS.text },
});
