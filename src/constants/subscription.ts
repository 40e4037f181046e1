/** How many days a successful check keeps Plus active while the store is unreachable. */
export const ENTITLEMENT_LIFETIME_DAYS = 7;

export const PLANS_TIMEOUT_MS = 10_000;
/** The store may ask the user to sign in first. */
export const RESTORE_TIMEOUT_MS = 60_000;
/** The user may add a payment method in the store's sheet. */
export const PURCHASE_TIMEOUT_MS = 300_000;

export const PLAN_LABELS = {
  year: { name: 'Yearly', billing: 'Billed once a year' },
  month: { name: 'Monthly', billing: 'Billed every month' },
};

export const BILLING_OUTCOME_MESSAGES = {
  activated: 'Lulltide Plus is active.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  unconfirmed: 'The store hasn’t confirmed your purchase yet. Plus opens as soon as it does.',
  purchaseFailed: 'The purchase didn’t finish. Try again, or tap Restore if you were charged.',
  nothingToRestore: 'There’s no subscription to restore on this store account.',
  restoreFailed: 'The store isn’t available, so nothing was restored. Please try again later.',
};

export type BillingOutcome = keyof typeof BILLING_OUTCOME_MESSAGES;
