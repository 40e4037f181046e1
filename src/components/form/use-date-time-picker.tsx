import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { InlinePickerProps, PickerRequest } from '@/api/device/date-time-picker';
import type { Day } from '@/data/dates/days';
import { joinDayAndTime, toInstant, toLocalDateTime, type LocalDateTime } from '@/data/dates/local-time';
import { useAction } from '@/store/actions';
import { useServices } from '@/store/services';
import { Sheet } from '../overlay/sheet';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { useColors } from '../ui/theme';

interface PickerOptions {
  title: string;
  mode: PickerRequest['mode'];
  value: LocalDateTime;
  maximumDay?: Day;
  onPick: (value: LocalDateTime) => void;
}

interface InlinePickerFormProps {
  InlinePicker: ComponentType<InlinePickerProps>;
  request: PickerRequest;
  onConfirm: (value: Date) => void;
}

function InlinePickerForm({ InlinePicker, request, onConfirm }: InlinePickerFormProps): ReactNode {
  const colors = useColors();
  const [value, setValue] = useState(request.value);
  return (
    <>
      <Card style={styles.picker}>
        <InlinePicker {...request} value={value} accentColor={colors.primary} onChange={setValue} />
      </Card>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </>
  );
}

/** Opens the platform's date or time picker. The caller renders `pickerSheet`. */
export function useDateTimePicker({ title, mode, value, maximumDay, onPick }: PickerOptions): {
  openPicker: () => void;
  pickerSheet: ReactNode;
} {
  const { dateTimePicker, clock } = useServices();
  const [sheetRequest, setSheetRequest] = useState<PickerRequest | null>(null);

  function confirmValue(date: Date): void {
    setSheetRequest(null);
    onPick(toLocalDateTime(date, clock.getTimeZone()));
  }

  const opening = useAction(async () => {
    const timeZone = clock.getTimeZone();
    const request = {
      mode,
      value: toInstant(value, timeZone),
      maximumDate: maximumDay ? toInstant(joinDayAndTime(maximumDay, '23:59'), timeZone) : undefined,
    };
    if (dateTimePicker.presentation === 'inline') return setSheetRequest(request);
    const date = await dateTimePicker.openDialog(request);
    if (date) confirmValue(date);
  }, 'The picker didn’t open. Please try again.');

  const pickerSheet = sheetRequest && dateTimePicker.presentation === 'inline' && (
    <Sheet title={title} onDismiss={() => setSheetRequest(null)}>
      <InlinePickerForm InlinePicker={dateTimePicker.InlinePicker} request={sheetRequest} onConfirm={confirmValue} />
    </Sheet>
  );
  return { openPicker: opening.run, pickerSheet };
}

const styles = StyleSheet.create({ picker: { alignItems: 'center', paddingHorizontal: 0 } });
