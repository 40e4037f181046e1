import { MINUTE_MS } from './units';

/** How long the app may stay in the background behind a share sheet, picker or system dialog without locking. */
export const SYSTEM_UI_GRACE_PERIOD_MS = 2 * MINUTE_MS;
