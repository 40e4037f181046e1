import { DISCLAIMER, FLARE_SAFETY_LINE } from './labels';
import { ENTITLEMENT_LIFETIME_DAYS } from './subscription';

export interface TextPageContent {
  title: string;
  summary: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
}

export const DISCLAIMER_PAGE: TextPageContent = {
  title: 'Disclaimer',
  summary: 'Lulltide is for wellness and self-tracking.',
  sections: [
    { heading: 'Not medical advice', paragraphs: [DISCLAIMER, FLARE_SAFETY_LINE] },
    {
      heading: 'Trends and reports',
      paragraphs: ['They show only what you’ve logged. A pattern is something to ask about, not a conclusion.'],
    },
    { heading: 'Routines', paragraphs: ['Go at your own pace. Stop if anything feels sharp, sudden or unusual.'] },
  ],
};

export const TERMS_PAGE: TextPageContent = {
  title: 'Terms',
  summary: 'Lulltide Plus is a subscription that renews until you cancel it.',
  sections: [
    {
      heading: 'What Plus adds',
      paragraphs: [
        'Appointment reports, 30 and 90-day trends, and every routine.',
        'Logging, History, reminders, and exporting or restoring your data are always free.',
      ],
    },
    {
      heading: 'Paying and renewing',
      paragraphs: [
        'The App Store or Google Play charges your store account when you confirm, and again each month or year. The store’s own terms apply, and it handles refunds.',
      ],
    },
    {
      heading: 'Cancelling',
      paragraphs: [
        'Cancel in your store’s subscription settings, at least 24 hours before the next renewal. Deleting the app doesn’t cancel it.',
        'Plus stays on until the end of the time you’ve paid for. Your entries stay yours either way.',
      ],
    },
    {
      heading: 'When you’re offline',
      paragraphs: [
        `Plus keeps working for ${ENTITLEMENT_LIFETIME_DAYS} days after Lulltide last reached the store. After that it pauses until the next check.`,
      ],
    },
    { heading: 'Not medical advice', paragraphs: [DISCLAIMER] },
  ],
};

/** Each sentence describes behavior of the app or the server, and must change when that behavior does. */
export const PRIVACY_PAGE: TextPageContent = {
  title: 'Privacy',
  summary: 'Your entries stay on your phone until you choose to move or share them.',
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'Lulltide has no account, no ads and no analytics. What you log is stored on this phone, protected by the phone’s own encryption. We can’t see it, and we can’t recover it.',
      ],
    },
    {
      heading: 'Backups and a new phone',
      paragraphs: [
        'Your phone’s cloud backup doesn’t carry your entries. If you lose the phone or delete the app, only a file you’ve exported can bring them back.',
        'On Android 12 and later, a phone-to-phone transfer that you start can copy your entries to the new phone. Export them first, to be safe.',
      ],
    },
    {
      heading: 'Reports and exports',
      paragraphs: [
        'They’re made on your phone and go only where you send them. The files have no password, so anyone who has one can read it.',
      ],
    },
    {
      heading: 'Routines',
      paragraphs: [
        'The routine list, pictures and videos come from our server. Like any website, it can see your internet address, the kind of phone, the time and which files you ask for. It never receives anything you log.',
      ],
    },
    {
      heading: 'Notifications',
      paragraphs: [
        'Your phone schedules reminders itself, without a server. They can appear on your lock screen with the app’s name and a few general words. They never show a symptom, a note or the word lipedema.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        'If something goes wrong, Lulltide may send a report to Sentry, a crash reporting service. It holds the kind of error, the time, where in the app’s code it happened and the app’s version. It holds no entries, notes or screenshots, and nothing that names you or your phone. Sentry can see your internet address when a report arrives.',
      ],
    },
    {
      heading: 'Lulltide Plus',
      paragraphs: ['Your phone’s store handles payment. Lulltide learns only whether Plus is active.'],
    },
    {
      heading: 'Deleting',
      paragraphs: [
        'Delete all data, in Settings, erases your entries from this phone. It can’t reach files you’ve already saved or sent somewhere else.',
      ],
    },
  ],
};
