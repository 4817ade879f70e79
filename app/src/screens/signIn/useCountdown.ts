import { useEffect, useState } from 'react';

/** Seconds left, and a way to set them. It goes by the clock, as timers stop while the user reads their mail. */
export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ secondsLeft, endsAt }, setCountdown] = useState({ secondsLeft: 0, endsAt: 0 });
  const running = secondsLeft > 0;

  useEffect(() => {
    if (!running) return undefined;
    const tick = (): void =>
      setCountdown({ endsAt, secondsLeft: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) });
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [running, endsAt]);

  return [
    secondsLeft,
    (seconds) => setCountdown({ secondsLeft: seconds, endsAt: Date.now() + seconds * 1000 }),
  ];
}
