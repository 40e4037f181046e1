import { Redirect } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useExportReport, useReportDocument } from '@/store/report';
import { useServices } from '@/store/services';
import { Button } from '../ui/button';
import { Header } from '../ui/header';
import { LoadErrorState, QueryView } from '../ui/query-view';
import { Screen } from '../ui/screen';

export function ReportPreview(): ReactNode {
  const { HtmlPreview } = useServices();
  const documentQuery = useReportDocument();
  const exporting = useExportReport();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const header = <Header title="Preview" />;

  if (!documentQuery.isSuccess || documentQuery.data === null) {
    return (
      <Screen header={header}>
        <QueryView query={documentQuery}>{() => <Redirect href="/report" />}</QueryView>
      </Screen>
    );
  }

  const document = documentQuery.data;
  const exportButton = (
    <Button
      label="Export to PDF"
      icon={Share}
      isPending={exporting.isPending}
      onPress={() => exporting.run(document)}
    />
  );
  return (
    <Screen header={header} footer={exportButton} isScrollable={hasPreviewFailed}>
      {hasPreviewFailed ? (
        <LoadErrorState onRetry={() => setHasPreviewFailed(false)} />
      ) : (
        <HtmlPreview html={document.html} onError={() => setHasPreviewFailed(true)} />
      )}
    </Screen>
  );
}
