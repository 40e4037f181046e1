import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';

export function AboutCard(): ReactNode {
  return (
    <ListCard>
      <ListRow icon={Info} title="Disclaimer" onPress={() => router.navigate('/settings/disclaimer')} />
      <ListRow icon={ShieldCheck} title="Privacy" onPress={() => router.navigate('/settings/privacy')} />
      <ListRow icon={ScrollText} title="Terms" onPress={() => router.navigate('/settings/terms')} />
    </ListCard>
  );
}
