import { QueryClientProvider } from '@tanstack/react-query';
import { type FC, type PropsWithChildren, useEffect, useState } from 'react';
import { runSession } from '../services/account/session';
import { createQueryClient } from '../services/cache/queryClient';
import { watchConnectivity } from '../services/connectivity';
import { useEnvironment } from './EnvironmentContext';
import { strictContext } from './strictContext';

const [SessionContext, useUserId] = strictContext<string | null>('The session');

export { useUserId };

/** Signing in keeps the open screens. Signing out unmounts them all, with their state. */
export const SessionProvider: FC<PropsWithChildren> = ({ children }) => {
  const { backend, device } = useEnvironment();
  const [queryClient] = useState(createQueryClient);
  const [userId, setUserId] = useState<string | null>();

  useEffect(() => watchConnectivity(backend), [backend]);
  useEffect(
    () =>
      runSession({
        backend,
        queryClient,
        files: device.files,
        onChange: setUserId,
        onError: error => device.reportCrash(error, 'storage'),
      }),
    [backend, device, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      {userId === undefined ? null : (
        <SessionContext value={userId}>{children}</SessionContext>
      )}
    </QueryClientProvider>
  );
};
