import { NETWORK_TIMEOUT_MS } from '@/constants/routines';

interface StallTimer {
  restart(): void;
  stop(): void;
}

/** Calls `onStall` when `NETWORK_TIMEOUT_MS` have passed since the last `restart`. It is stopped at first. */
export function createStallTimer(onStall: () => void): StallTimer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    restart() {
      clearTimeout(timeout);
      timeout = setTimeout(onStall, NETWORK_TIMEOUT_MS);
    },
    stop: () => clearTimeout(timeout),
  };
}
