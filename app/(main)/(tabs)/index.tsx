import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppointmentCard } from '@/components/appointments/appointment-card';
import { ExportSuggestion } from '@/components/backup/export-suggestion';
import { ReplacementNote } from '@/components/garments/replacement-note';
import { NextReminderCard } from '@/components/reminders/next-reminder-card';
import { ActiveFlareCard } from '@/components/today/active-flare-card';
import { CareShortcuts } from '@/components/today/care-shortcuts';
import { CheckInPrompt } from '@/components/today/check-in-prompt';
import { CheckInSummary } from '@/components/today/check-in-summary';
import { Greeting } from '@/components/today/greeting';
import { WeekStrip } from '@/components/today/week-strip';
import { Button } from '@/components/ui/button';
import { FLARE_ICON } from '@/components/ui/entry-icons';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { PutOnCard } from '@/components/wear-timer/put-on-card';
import { RunningTimerCard } from '@/components/wear-timer/running-timer-card';
import { needsReplacementNote } from '@/data/garments/garment';
import type { TodayData } from '@/data/today/load-today';
import { useToday } from '@/store/now';
import { useTodayData } from '@/store/today';

const MAX_SHOWN_QUESTION_COUNT = 3;

function TodayCards({ data }: { data: TodayData }): ReactNode {
  const today = useToday();
  const dueGarment = data.garments.find((garment) => needsReplacementNote(garment, today));
  return (
    <>
      <WeekStrip week={data.week} />
      {data.checkIn ? (
        <CheckInSummary entry={data.checkIn} />
      ) : (
        <CheckInPrompt canCopyYesterday={data.canCopyYesterday} />
      )}
      {data.activeFlare ? (
        <ActiveFlareCard flare={data.activeFlare} />
      ) : (
        <Button
          label="I’m having a flare"
          icon={FLARE_ICON}
          variant="tinted"
          tone="flare"
          onPress={() => router.navigate('/flare')}
        />
      )}
      {data.wearTimer ? (
        <RunningTimerCard timer={data.wearTimer} />
      ) : (
        <PutOnCard garments={data.garments} loggedHours={data.compressionHours} />
      )}
      <CareShortcuts />
      {data.nextAppointment && (
        <AppointmentCard appointment={data.nextAppointment} maxQuestionCount={MAX_SHOWN_QUESTION_COUNT} />
      )}
      <NextReminderCard />
      {dueGarment && <ReplacementNote garment={dueGarment} />}
      <ExportSuggestion />
    </>
  );
}

export default function TodayScreen(): ReactNode {
  return (
    <Screen isTab>
      <Greeting />
      <QueryView query={useTodayData()}>{(data) => <TodayCards data={data} />}</QueryView>
    </Screen>
  );
}
