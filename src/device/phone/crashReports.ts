import { captureException, init } from '@sentry/react-native';
import type { CrashArea } from '../device';
import { scrubEvent } from './scrubEvent';

export const startCrashReports = (dsn: string | undefined): void => {
  if (!dsn) {
    return;
  }
  init({
    dsn,
    sendDefaultPii: false,
    beforeSend: scrubEvent,
    // Breadcrumbs quote console lines and addresses. Unlike beforeBreadcrumb,
    // this limit also binds the native SDKs.
    maxBreadcrumbs: 0,
    // A native crash can quote a call's arguments, and skips beforeSend.
    // The stores' consoles report those crashes instead.
    enableNativeCrashHandling: false,
  });
};

export const reportCrash = (error: unknown, area: CrashArea): void => {
  captureException(error, { tags: { area } });
};
