import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppointmentCard } from '@/components/appointments/appointment-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useNextAppointment } from '@/store/care';

export default function AppointmentScreen(): ReactNode {
  return (
    <Screen header={<Header title="Next appointment" />}>
      <QueryView query={useNextAppointment()}>
        {(appointment) =>
          appointment ? (
            <AppointmentCard appointment={appointment} />
          ) : (
            <EmptyState
              title="No appointment coming up"
              message="Add one, and collect your questions here as they come to you."
            >
              <Button
                label="Add an appointment"
                onPress={() => router.navigate({ pathname: '/care', params: { type: 'appointment' } })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
