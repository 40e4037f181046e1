import type { ReactNode } from 'react';
import { AppLockRow } from '@/components/app-lock/app-lock-row';
import { DataSettingsCard } from '@/components/backup/data-settings-card';
import { ListCard } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<Header title="Settings" />}>
      <ListCard>
        <AppLockRow />
      </ListCard>
      <SectionHeading>Your data</SectionHeading>
      <DataSettingsCard />
    </Screen>
  );
}
