import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportForm } from '@/components/report/report-form';
import { PlusGate } from '@/components/subscription/plus-gate';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useReportDefaults } from '@/store/report';

export default function ReportScreen(): ReactNode {
  const { preset } = useLocalSearchParams<{ preset?: string }>();
  const defaultsQuery = useReportDefaults();
  const header = <Header title="Report" />;
  return (
    <PlusGate>
      {defaultsQuery.data ? (
        <ReportForm
          key={preset}
          header={header}
          defaults={defaultsQuery.data}
          isSinceLastVisit={preset === 'since-last-visit'}
        />
      ) : (
        <Screen header={header}>
          <QueryView query={defaultsQuery}>{() => null}</QueryView>
        </Screen>
      )}
    </PlusGate>
  );
}
