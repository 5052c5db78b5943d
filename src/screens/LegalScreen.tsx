import type { FC } from 'react';
import { Column } from '../components/common/layout';
import { Body, Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useEnvironment } from '../context/EnvironmentContext';
import { useWording } from '../context/LocaleContext';
import type { ScreenProps } from '../navigation/routes';
import { leftToRight } from '../utils/bidi';

export const LegalScreen: FC<ScreenProps<'Legal'>> = ({
  route: {
    params: { page },
  },
}) => {
  const { supportEmail } = useEnvironment().settings;
  const { t } = useWording();
  return (
    <Screen header={t(`legal.${page}.title`)}>
      <Body>
        {Object.values(
          t(`legal.${page}.sections`, { returnObjects: true }),
        ).map(({ title, body }) => (
          <Column key={title} gap={4}>
            <Text type="strong" role="heading">
              {title}
            </Text>
            <Text color="muted">{body}</Text>
          </Column>
        ))}
        <Text selectable>
          {t('legal.contact', { email: leftToRight(supportEmail) })}
        </Text>
      </Body>
    </Screen>
  );
};
