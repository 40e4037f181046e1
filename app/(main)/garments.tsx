import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { GarmentList } from '@/components/garments/garment-list';
import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useGarments } from '@/store/garments';

function openNewGarment(): void {
  router.navigate('/garment');
}

export default function GarmentsScreen(): ReactNode {
  return (
    <Screen
      header={
        <Header title="Garments" trailing={<IconButton icon={Plus} label="New garment" onPress={openNewGarment} />} />
      }
    >
      <QueryView query={useGarments()}>
        {(garments) =>
          garments.length === 0 ? (
            <EmptyState
              title="No garments yet"
              message="Save one to time your wear with a tap, and to know when it’s due for replacement."
            >
              <Button label="Add a garment" onPress={openNewGarment} />
            </EmptyState>
          ) : (
            <>
              <GarmentList title="In use" garments={garments.filter((garment) => !garment.retired)} />
              <Deferred>
                <GarmentList title="Retired" garments={garments.filter((garment) => garment.retired)} />
              </Deferred>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
