import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const REQUEST = { mode: 'date', value: new Date('2027-01-10T12:00Z'), maximumDate: new Date('2027-01-12T23:59Z') };
const PICKED_DATE = new Date('2027-01-11T12:00Z');

function createPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeDateTimePicker(false);
}

describe('on Android', () => {
  function openDialog() {
    const result = createPicker('android').openDialog(REQUEST);
    return { result, options: jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0] };
  }

  test('the dialog opens with the request and the clock format', () => {
    expect(openDialog().options).toMatchObject({ ...REQUEST, is24Hour: false });
  });

  test('a pick resolves to the date', async () => {
    const { result, options } = openDialog();

    options.onValueChange({}, PICKED_DATE);

    expect(await result).toBe(PICKED_DATE);
  });

  test('a dismissal resolves to null', async () => {
    const { result, options } = openDialog();

    options.onDismiss();

    expect(await result).toBeNull();
  });

  test('a native error rejects', async () => {
    const { result, options } = openDialog();

    options.onError(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
});

describe('on iOS', () => {
  function renderPicker(props: object) {
    const { InlinePicker } = createPicker('ios');
    render(<InlinePicker {...REQUEST} accentColor="teal" onChange={jest.fn()} {...props} />);
    return jest.mocked(NativePicker).mock.lastCall[0];
  }

  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('mode %s has display %s', (mode, display) => {
    expect(renderPicker({ mode })).toMatchObject({ ...REQUEST, mode, display, accentColor: 'teal' });
  });

  test('onChange receives the date without the native event', () => {
    const onChange = jest.fn();

    renderPicker({ onChange }).onValueChange({}, PICKED_DATE);

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
});
