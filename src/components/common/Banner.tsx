import type { LucideIcon } from 'lucide-react-native';
import InfoIcon from 'lucide-react-native/icons/info';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TINTS, type Tone } from '../../constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface BannerProps extends PropsWithChildren {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  body: string;
}

export const Banner: FC<BannerProps> = ({
  tone = 'action',
  icon = InfoIcon,
  title,
  body,
  children,
}) => (
  <Row gap={10} style={[styles.banner, { backgroundColor: TINTS[tone] }]}>
    <Icon glyph={icon} size={18} color={tone} />
    <Column grow gap={6}>
      {title ? (
        <Text type="label" color={tone === 'muted' ? 'text' : tone}>
          {title}
        </Text>
      ) : null}
      <Text type="small">{body}</Text>
      {children}
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: 12, borderRadius: RADIUS.field },
});
