import type { FC } from 'react';
import { useWording } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

export const ErrorLine: FC<{ text: string | undefined }> = ({ text }) => {
  useAnnouncement(text);
  return text ? (
    <Text role="alert" type="small" color="bad">
      {text}
    </Text>
  ) : null;
};

/** The failure of an action, in words. */
export const Failure: FC<{ error: unknown }> = ({ error }) => {
  const { errorText } = useWording();
  return <ErrorLine text={error ? errorText(error) : undefined} />;
};
