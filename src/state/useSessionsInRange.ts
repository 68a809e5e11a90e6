import { startTransition, useEffect, useState } from 'react';

import type { TimeRange } from '@/core/history/ranges';
import type { Session } from '@/core/history/session';

import { useDeferredStore } from './AppModelContext';

export interface SessionQuery {
  /** Newest first. */
  sessions: Session[];
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

export function useSessionsInRange({ fromMs, toMs }: TimeRange): SessionQuery {
  const { sessions: loadedSessions, loadSessions } = useDeferredStore('sessions');
  const [retryCount, setRetryCount] = useState(0);
  const [statusByRequest, setStatusByRequest] = useState<Record<string, 'ready' | 'failed'>>({});
  const requestKey = `${fromMs} ${toMs} ${retryCount}`;

  useEffect(() => {
    // A transition like the store's, so that "ready" never renders before its sessions.
    const setStatus = (status: 'ready' | 'failed'): void =>
      startTransition(() =>
        setStatusByRequest((statuses) => ({ ...statuses, [requestKey]: status })),
      );
    loadSessions({ fromMs, toMs }).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [loadSessions, fromMs, toMs, requestKey]);

  const sessions = loadedSessions.filter((session) => {
    const startedAtMs = Date.parse(session.startedAt);
    return startedAtMs >= fromMs && startedAtMs < toMs;
  });

  return {
    sessions,
    status: statusByRequest[requestKey] ?? 'loading',
    retry: () => setRetryCount(retryCount + 1),
  };
}
