import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { LIPEDEMA_STATUS_LABELS } from '@/constants/labels';
import { HOURS_FORMATS, LIPEDEMA_STATUSES } from '@/constants/vocabulary';
import { formatHours } from '@/data/format/numbers';
import { useReminderSourcesQuery } from '@/store/reminders/reminders';
import { useSettings, useUpdateSettings } from '@/store/settings';
import { AppLockRow } from '../app-lock/app-lock-row';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { ChoiceSettingRow } from './choice-setting-row';

const EXAMPLE_HOURS = 7.5;
const HOURS_OPTIONS = HOURS_FORMATS.map((value) => ({ value, label: formatHours(EXAMPLE_HOURS, value) }));
const STATUS_OPTIONS = LIPEDEMA_STATUSES.map((value) => ({ value, label: LIPEDEMA_STATUS_LABELS[value] }));

function RemindersRow(): ReactNode {
  const enabledCount = useReminderSourcesQuery().data?.reminders.filter(({ enabled }) => enabled).length;
  const value = enabledCount === undefined ? undefined : `${enabledCount || 'None'} on`;
  return <ListRow icon={Bell} title="Reminders" value={value} onPress={() => router.navigate('/settings/reminders')} />;
}

export function PreferencesCard(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListCard>
      <ChoiceSettingRow
        icon={Heart}
        title="Lipedema status"
        explanation="This is printed on reports you make. “Prefer not to say” leaves it off."
        options={STATUS_OPTIONS}
        value={settings.status}
        onSave={(status) => updateSettings({ status })}
      />
      <RemindersRow />
      <ChoiceSettingRow
        icon={Clock}
        title="Show hours as"
        explanation="This changes how hours look, in reports too. What you’ve logged stays the same."
        options={HOURS_OPTIONS}
        value={settings.hoursFormat}
        onSave={(hoursFormat) => updateSettings({ hoursFormat })}
      />
      <AppLockRow />
    </ListCard>
  );
}
