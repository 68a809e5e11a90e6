import { useEffect, useMemo, useState } from 'react';

import type { TimeRange } from '@/core/history/ranges';
import type { Session } from '@/core/history/session';

import { useAppStore } from './AppModelContext';

export interface SessionQuery {
  /** Newest first. */
  sessions: Session[];
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

export function useSessionsInRange({ fromMs, toMs }: TimeRange): SessionQuery {
  const loadedSessions = useAppStore('sessions', (state) => state.sessions);
  const loadSessions = useAppStore('sessions', (state) => state.loadSessions);
  const [retryCount, setRetryCount] = useState(0);
  const [statusByRequest, setStatusByRequest] = useState<Record<string, 'ready' | 'failed'>>({});
  const requestKey = `${fromMs} ${toMs} ${retryCount}`;

  useEffect(() => {
    const setStatus = (status: 'ready' | 'failed'): void =>
      setStatusByRequest((statuses) => ({ ...statuses, [requestKey]: status }));
    loadSessions({ fromMs, toMs }).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [loadSessions, fromMs, toMs, requestKey]);

  const sessions = useMemo(
    () =>
      loadedSessions.filter((session) => {
        const startedAtMs = Date.parse(session.startedAt);
        return startedAtMs >= fromMs && startedAtMs < toMs;
      }),
    [loadedSessions, fromMs, toMs],
  );

  return {
    sessions,
    status: statusByRequest[requestKey] ?? 'loading',
    retry: () => setRetryCount(retryCount + 1),
  };
}
