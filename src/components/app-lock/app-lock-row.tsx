import type { ReactNode } from 'react';

export function AppLockRow(): ReactNode {
  return null;
}
