import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertDisplay } from '../standIns/pushGateway';

export const notifeeDisplay = (): AlertDisplay => {
  const openers = new Map<string | undefined, () => void>();
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      openers.get(detail.notification?.id)?.();
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  // Android reads an alert's words as HTML.
  const asText = (text: string): string =>
    Platform.OS === 'android'
      ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
      : text;

  return {
    ask: async () =>
      (await notifee.requestPermission()).authorizationStatus >=
      AuthorizationStatus.AUTHORIZED,
    show: async (id, { title, body, onOpen }) => {
      openers.set(id, onOpen);
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: 'Alerts',
      });
      await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        android: { channelId, pressAction: { id: 'default' } },
      });
    },
  };
};
