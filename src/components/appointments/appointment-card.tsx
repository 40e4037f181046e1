import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { CareEntry } from '@/data/care/care-entry';
import { getDay, getTime } from '@/data/dates/local-time';
import { joinDetails } from '@/data/format/descriptions';
import { formatCount } from '@/data/format/numbers';
import { describeUpcomingDay } from '@/data/format/upcoming-day';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { PreparationForm } from './preparation-form';

interface AppointmentCardProps {
  appointment: CareEntry;
  /** Further questions are behind a link to the preparation screen. */
  maxQuestionCount?: number;
}

export function AppointmentCard({ appointment, maxQuestionCount }: AppointmentCardProps): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();
  const { id, date, questions } = appointment;
  const dayFormats = { formatWeekday: formatter.formatWeekday, formatDate: formatter.formatDayAndMonth, prefix: 'on ' };
  const dayLabel = describeUpcomingDay(getDay(date), today, dayFormats);
  const shownQuestions = questions.slice(0, maxQuestionCount);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CARE_TYPE_ICONS.appointment}
        tone="care"
        title={`Appointment ${dayLabel}`}
        subtitle={joinDetails([
          formatter.formatTime(getTime(date)),
          questions.length > 0 && `${formatCount(questions.length, 'question')} saved`,
        ])}
        onPress={() => router.navigate({ pathname: '/care', params: { id } })}
      />
      {shownQuestions.map((question, index) => (
        <View key={index} accessible style={styles.question}>
          <Text variant="secondaryStrong" color="care" style={styles.number}>
            {index + 1}.
          </Text>
          <Text variant="secondary" color="text" style={styles.questionText}>
            {question}
          </Text>
        </View>
      ))}
      {shownQuestions.length < questions.length && (
        <Button
          label={`See all ${questions.length} questions`}
          variant="text"
          tone="care"
          isCompact
          onPress={() => router.navigate('/appointment')}
        />
      )}
      <PreparationForm />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  question: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.sm },
  number: { minWidth: 18 },
  questionText: { flex: 1 },
});
