import type { ReactNode } from 'react';
import { DataSettingsCard } from '@/components/backup/data-settings-card';
import { AboutCard } from '@/components/settings/about-card';
import { CareCard } from '@/components/settings/care-card';
import { PreferencesCard } from '@/components/settings/preferences-card';
import { SubscriptionCard } from '@/components/settings/subscription-card';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { APP_VERSION } from '@/constants/app-version';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<Header title="Settings" />}>
      <PreferencesCard />
      <SectionHeading>Your care</SectionHeading>
      <CareCard />
      <SectionHeading>Your data</SectionHeading>
      <DataSettingsCard />
      <SectionHeading>Subscription</SectionHeading>
      <SubscriptionCard />
      <SectionHeading>About</SectionHeading>
      <AboutCard />
      <Text variant="caption" isCentered>
        Lulltide {APP_VERSION}
      </Text>
    </Screen>
  );
}
