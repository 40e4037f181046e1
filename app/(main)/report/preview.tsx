import type { ReactNode } from 'react';
import { ReportPreview } from '@/components/report/report-preview';
import { PlusGate } from '@/components/subscription/plus-gate';

export default function ReportPreviewScreen(): ReactNode {
  return (
    <PlusGate>
      <ReportPreview />
    </PlusGate>
  );
}
