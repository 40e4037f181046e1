import { addNetworkStateListener } from 'expo-network';
import { expoNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

const addListenerMock = jest.mocked(addNetworkStateListener);

beforeEach(() => addListenerMock.mockClear());

test('the listener is called only when isConnected changes', () => {
  const listener = jest.fn();
  expoNetwork.subscribe(listener);
  const emitState = addListenerMock.mock.calls[0][0];

  [true, true, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('unsubscribing removes the native listener', () => {
  expoNetwork.subscribe(jest.fn())();

  expect(addListenerMock.mock.results[0].value.remove).toHaveBeenCalled();
});
