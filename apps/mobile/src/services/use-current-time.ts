import { MINUTE_MS } from '@business-travel/domain/time';
import type { CurrentTime } from '@business-travel/domain/trips';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { getDeviceDate } from '../device-time';
import { useAdapters } from './contexts';

const REFRESH_INTERVAL_MS = MINUTE_MS / 2;

/** The device's time. The component renders again twice a minute and on return to the foreground. */
export function useCurrentTime(): CurrentTime {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => setNow(clock.now()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return useMemo(() => ({ now, today: getDeviceDate(now) }), [now]);
}
