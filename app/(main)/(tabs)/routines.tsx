import type { ReactNode } from 'react';
import { SettingsButton } from '@/components/shell/settings-button';
import { TabTitle } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export default function RoutinesScreen(): ReactNode {
  return (
    <Screen isTab>
      <TabTitle title="Routines" trailing={<SettingsButton />} />
    </Screen>
  );
}
