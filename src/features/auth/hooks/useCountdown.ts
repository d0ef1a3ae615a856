import { useEffect, useState } from 'react';

import { useServices } from '../../../shared/application/servicesContext';
import { MS_PER_SECOND } from '../../../shared/domain/timeUnits';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Starts at mount. It reads the clock, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(() => clock.getTimeMs());
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round(Math.abs(clock.getTimeMs() - startTimeMs) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, durationSeconds, isRunning, startTimeMs]);

  return {
    remainingSeconds,
    restartCountdown: () => {
      setStartTimeMs(clock.getTimeMs());
      setRemainingSeconds(durationSeconds);
    },
  };
}
