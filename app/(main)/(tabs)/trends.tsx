import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { RangePicker } from '@/components/trends/range-picker';
import { TrendCards } from '@/components/trends/trend-cards';
import { Button } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useTrendDayCount, useTrends } from '@/store/trends';

export default function TrendsScreen(): ReactNode {
  const [dayCount, setDayCount] = useTrendDayCount();
  const trendsQuery = useTrends(dayCount);
  return (
    <Screen isTab>
      <TabTitle
        title="Trends"
        trailing={
          <Button
            label="Report"
            variant="tinted"
            isCompact
            icon={FileText}
            onPress={() => router.navigate('/report')}
          />
        }
      />
      <RangePicker dayCount={dayCount} onChange={setDayCount} />
      <QueryView query={trendsQuery}>{(trends) => <TrendCards trends={trends} />}</QueryView>
    </Screen>
  );
}
