import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Language } from '@/core/language';
import { useServices } from '@/state/AppModelContext';
import { useIsAppActive } from '@/state/deviceHooks';

interface DeviceStatus {
  areNotificationsDenied: boolean;
  missingLanguages: Language[];
}

/** Reads the status again whenever the athlete returns, such as from the system settings. */
export function useDeviceStatus(): DeviceStatus {
  const { notifications, speech } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [areNotificationsDenied, setAreNotificationsDenied] = useState(false);
  const [missingLanguages, setMissingLanguages] = useState<Language[]>([]);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    void notifications
      .getPermission()
      .then((status) => setAreNotificationsDenied(status === 'denied'));
    void speech.getMissingLanguages().then(setMissingLanguages);
  }, [notifications, speech, isFocused, isAppActive]);

  return { areNotificationsDenied, missingLanguages };
}
