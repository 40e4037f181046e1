import type { ReactNode } from 'react';

export function NextReminderCard(): ReactNode {
  return null;
}
