import type { FC, PropsWithChildren } from 'react';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface SectionProps extends PropsWithChildren {
  title: string;
  kicker?: string;
  action?: { label: string; onPress(): void };
}

export const Section: FC<SectionProps> = ({
  title,
  kicker,
  action,
  children,
}) => (
  <Column gap={12}>
    <Row>
      <Column grow>
        {kicker ? (
          <Text type="kicker" color="action">
            {kicker}
          </Text>
        ) : null}
        <Text type={kicker ? 'title' : 'heading'} role="heading">
          {title}
        </Text>
      </Column>
      {action ? <Button small look="plain" {...action} /> : null}
    </Row>
    {children}
  </Column>
);
