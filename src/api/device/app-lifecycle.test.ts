import { AppState } from 'react-native';
import { deviceAppLifecycle } from './app-lifecycle';

test('subscribing registers the listener for the native change event', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();

  deviceAppLifecycle.subscribe(listener);

  expect(addListener).toHaveBeenCalledWith('change', listener);
});

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

  deviceAppLifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
