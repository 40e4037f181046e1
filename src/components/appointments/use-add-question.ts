import { router } from 'expo-router';
import { addQuestionToNextAppointment } from '@/data/care/appointment-repository';
import { getDay } from '@/data/dates/local-time';
import { useAction, type Action } from '@/store/actions';
import { useConfirm } from '@/store/confirmation';
import { useDateFormatter } from '@/store/formatting';
import { useServices } from '@/store/services';
import { useShowToast } from '@/store/toast';
import { useWrite } from '@/store/writes';

/** Appends a question to the next appointment, or offers to add an appointment that holds it. */
export function useAddQuestion(onAdded?: () => void): Action<[question: string]> {
  const { haptics } = useServices();
  const write = useWrite();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const formatter = useDateFormatter();

  return useAction(async (question) => {
    const appointment = await write((sql, now) => addQuestionToNextAppointment(sql, question, now));
    if (appointment) {
      haptics.playSuccess();
      showToast({ message: `Added to your questions for ${formatter.formatLongDay(getDay(appointment.date))}.` });
      return onAdded?.();
    }
    const isConfirmed = await confirm({
      title: 'No appointment coming up',
      message: 'Questions are kept with an appointment. Add one, and this question goes with it.',
      confirmLabel: 'Add an appointment',
    });
    if (isConfirmed) router.navigate({ pathname: '/care', params: { type: 'appointment', question } });
  });
}
