import type { LucideIcon } from 'lucide-react-native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CENTRED,
  MARGIN,
  RADIUS,
  TINTS,
  type Tone,
} from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useGo } from '../../hooks/useGo';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

export interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  body: string;
  tone?: Tone;
}

export const EmptyState: FC<EmptyStateProps> = ({
  icon,
  title,
  body,
  tone = 'action',
  children,
}) => (
  <Column gap={8} style={styles.state}>
    <View style={[styles.halo, { backgroundColor: TINTS[tone] }]}>
      <Icon glyph={icon} size={30} color={tone} />
    </View>
    <Text type="heading" role="heading" centred>
      {title}
    </Text>
    <Text color="muted" centred>
      {body}
    </Text>
    <Column gap={10} style={styles.actions}>
      {children}
    </Column>
  </Column>
);

/** For something that was deleted, or that this user may not see. */
export const Gone: FC = () => {
  const { t } = useWording();
  const go = useGo();
  return (
    <EmptyState
      icon={SearchXIcon}
      tone="muted"
      title={t('common.goneTitle')}
      body={t('common.goneBody')}
    >
      <Button look="secondary" label={t('common.goBack')} onPress={go.back} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
    paddingVertical: 40,
  },
  halo: {
    ...CENTRED,
    alignSelf: 'center',
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: RADIUS.hero,
  },
  actions: { marginTop: 12 },
});
