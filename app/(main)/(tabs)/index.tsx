import type { ReactNode } from 'react';
import { ExportSuggestion } from '@/components/backup/export-suggestion';
import { NextReminderCard } from '@/components/reminders/next-reminder-card';
import { SettingsButton } from '@/components/shell/settings-button';
import { TabTitle } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';

export default function TodayScreen(): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();
  return (
    <Screen isTab>
      <TabTitle overline={formatter.formatLongDay(today)} title="Today" trailing={<SettingsButton />} />
      <NextReminderCard />
      <ExportSuggestion />
    </Screen>
  );
}
