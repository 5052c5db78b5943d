import { onAuthStateChanged } from 'firebase/auth';
import { QUERIES } from '../../domain/data/queries';
import type { PushAlert, PushGateway } from '../../src/device/providers';
import type { Backend } from '../../src/services/backend';
import { watchRows } from '../../src/services/firestore/watch';

export interface AlertDisplay {
  ask(): Promise<boolean>;
  show(id: string, alert: PushAlert): void;
}

/** Turns new notification documents into local alerts, while the app is running. */
export const localPushGateway = (
  backend: Backend,
  display: AlertDisplay,
): PushGateway => ({
  register: async () => ((await display.ask()) ? 'granted' : 'denied'),
  onMessage: present => {
    let stopWatching = (): void => {};
    const stopAuth = onAuthStateChanged(backend.auth, user => {
      stopWatching();
      let latest = Date.now();
      if (user) {
        stopWatching = watchRows(backend, QUERIES.inbox(user.uid), 1, {
          next: ([row]) => {
            const alert =
              row && row.item.createdAt > latest && present(row.item);
            latest = Math.max(latest, row?.item.createdAt ?? 0);
            if (alert) {
              display.show(row.item.id, alert);
            }
          },
          error: console.warn,
        });
      }
    });
    return () => {
      stopAuth();
      stopWatching();
    };
  },
});
