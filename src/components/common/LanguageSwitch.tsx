import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { CENTRED, RADIUS, SURFACE, TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useSwitchLanguage } from '../../hooks/useSwitchLanguage';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const LanguageSwitch: FC = () => {
  const { t } = useWording();
  return (
    <Touchable
      aria-label={t('common.otherLanguage')}
      onPress={useSwitchLanguage()}
      style={styles.button}
    >
      <Text type="label" maxFontSizeMultiplier={1.3}>
        {t('common.otherLanguageShort')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...SURFACE,
    ...CENTRED,
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.round,
  },
});
