import { Platform, TextInput } from 'react-native';
import type { DateTimePicker, PickerRequest } from '@/api/device/date-time-picker';

export type FakeDateTimePicker = DateTimePicker & {
  /** Returns the open Android dialog, whose `resolve` picks a value or, with `null`, dismisses it. */
  getOpenDialog(): (PickerRequest & { resolve: (value: Date | null) => void }) | undefined;
};

/** Presents as the real picker does on the current platform. The inline picker takes an ISO instant as text. */
export function createFakeDateTimePicker(): FakeDateTimePicker {
  let openDialog: ReturnType<FakeDateTimePicker['getOpenDialog']>;
  const getOpenDialog = (): typeof openDialog => openDialog;
  if (Platform.OS === 'android') {
    return {
      presentation: 'dialog',
      getOpenDialog,
      openDialog: (request) => new Promise((resolve) => (openDialog = { ...request, resolve })),
    };
  }
  return {
    presentation: 'inline',
    getOpenDialog,
    InlinePicker: ({ value, onChange }) => (
      <TextInput testID="inline-picker" value={value.toISOString()} onChangeText={(text) => onChange(new Date(text))} />
    ),
  };
}
