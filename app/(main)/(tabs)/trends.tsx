import type { ReactNode } from 'react';
import { TabTitle } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export default function TrendsScreen(): ReactNode {
  return (
    <Screen isTab>
      <TabTitle title="Trends" />
    </Screen>
  );
}
