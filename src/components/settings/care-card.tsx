import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useHasPlus } from '@/store/subscription/entitlement';
import { ListCard } from '../ui/card';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';

export function CareCard(): ReactNode {
  const hasPlus = useHasPlus();
  return (
    <ListCard>
      <ListRow icon={CARE_TYPE_ICONS.compression} title="Garments" onPress={() => router.navigate('/garments')} />
      <ListRow
        icon={FileText}
        title="Report"
        value={hasPlus ? undefined : 'Plus'}
        onPress={() => router.navigate('/report')}
      />
    </ListCard>
  );
}
