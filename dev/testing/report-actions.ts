import { launchApp, type LaunchOptions } from './launch-app';
import { buildAppointment, buildCheckIn, buildCompression, buildFlare } from './records';
import { pressControl } from './user-actions';

/** The last 30 days start on 14 December. One check-in and one flare are earlier, and one flare spans that day. */
const RECORDS = {
  symptomEntries: [
    buildCheckIn({ date: '2026-12-13', pain: 10 }),
    buildCheckIn({ date: '2026-12-14', pain: 2, note: 'A private note' }),
    buildCheckIn({ pain: 5 }),
  ],
  flares: [
    buildFlare({ startDate: '2026-12-01', endDate: '2026-12-03' }),
    buildFlare({ startDate: '2026-12-12', endDate: '2026-12-16', triggers: ['heat'] }),
  ],
  careEntries: [buildCompression(), buildAppointment({ questions: ['A private question'] })],
};

/** By default, launches the report options for a subscriber who has `RECORDS`. */
export function launchReport(options: LaunchOptions = {}) {
  return launchApp({ url: '/report', hasPlus: true, records: RECORDS, ...options });
}

export async function toggleSections(...labels: string[]) {
  for (const label of labels) await pressControl('switch', new RegExp(`^${label}`));
}
