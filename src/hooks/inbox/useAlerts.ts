import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import type { Notification } from '../../../domain/notifications/notification';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import type { PushAlert } from '../../device/providers';
import { markNotificationsRead } from '../../services/firestore/ownWrites';
import {
  type AlertChoice,
  alertChoiceStore,
} from '../../services/storage/stores';
import {
  destinationOf,
  notificationText,
} from '../../utils/describeNotification';
import { useAccount } from '../account/useAccount';
import { outdate } from '../data/loadable';
import { useAction } from '../data/useAction';
import { useStored } from '../data/useStored';
import { useGo } from '../useGo';

export const useOpenNotification = (): ((
  notification: Notification,
) => void) => {
  const { backend } = useEnvironment();
  const queryClient = useQueryClient();
  const go = useGo();
  return notification => {
    // It tells of something new, which results read a moment ago would lack.
    outdate(queryClient, ['results'], { canWait: true });
    go.to(...destinationOf(notification));
    if (!notification.read) {
      // Offline, it simply stays unread.
      markNotificationsRead(backend, [notification]).catch(() => {});
    }
  };
};

interface AlertPermission {
  /** Undefined where the app has no way to alert. */
  choice: AlertChoice | undefined;
  enable(): void;
  decline(): void;
}

export const useAlertPermission = (): AlertPermission => {
  const { device } = useEnvironment();
  const store = alertChoiceStore(useUserId());
  const choice = useStored(store);
  const enable = useAction(async () => {
    const answer = (await device.pushGateway?.register()) ?? 'denied';
    await store.update(() => answer);
    // The system asks only once. After that, only its settings can change the answer.
    if (answer === 'denied' && choice === 'denied') {
      await device.openSettings();
    }
  });
  return {
    choice: device.pushGateway && choice,
    enable: () => enable.run(),
    decline: () => store.update(() => 'later'),
  };
};

/** Words each alert, unless its kind is muted or its subject is already on screen. */
export const useAlertListener = (): void => {
  const { pushGateway } = useEnvironment().device;
  const container = useContext(NavigationContainerRefContext);
  const wording = useWording();
  const account = useAccount();
  const open = useOpenNotification();
  const granted = useAlertPermission().choice === 'granted';

  const present = useEffectEvent(
    (notification: Notification): PushAlert | null => {
      const onScreen = container?.getCurrentRoute()?.params as
        { id?: string } | undefined;
      return account?.muted.includes(notification.type) ||
        onScreen?.id === notification.refId
        ? null
        : {
            ...notificationText(wording, notification),
            onOpen: () => open(notification),
          };
    },
  );
  useEffect(
    () =>
      granted
        ? pushGateway?.onMessage(notification => present(notification))
        : undefined,
    [granted, pushGateway],
  );
};
