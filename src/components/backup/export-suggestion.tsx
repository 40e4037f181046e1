import type { ReactNode } from 'react';

export function ExportSuggestion(): ReactNode {
  return null;
}
