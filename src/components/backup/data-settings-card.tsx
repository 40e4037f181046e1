import type { ReactNode } from 'react';

export function DataSettingsCard(): ReactNode {
  return null;
}
