import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

export interface PickerRequest {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
}

export interface InlinePickerProps extends PickerRequest {
  accentColor: string;
  onChange: (value: Date) => void;
}

/** Android shows a system dialog. iOS has a view, which the app shows in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(request: PickerRequest): Promise<Date | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

function IosPicker({ onChange, ...props }: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

function openAndroidDialog(request: PickerRequest, is24Hour: boolean): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request,
      is24Hour,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createNativeDateTimePicker(uses24HourClock: boolean): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: (request) => openAndroidDialog(request, uses24HourClock) }
    : { presentation: 'inline', InlinePicker: IosPicker };
}
