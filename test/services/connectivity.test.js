import './helpers/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { connectivity } from '../../src/services/connectivity';

const emitState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

let listener;
let unsubscribe;

beforeEach(async () => {
  jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  listener = jest.fn();
  unsubscribe = connectivity.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => {
  unsubscribe();
  emitState({ type: 'none', isConnected: false });
});

test('a new subscriber receives the current state', () => {
  expect(listener).toHaveBeenLastCalledWith(false);
});

test.each([
  [{ type: 'wifi', isConnected: true }],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }],
  [{ type: 'unknown', isConnected: null }],
])('the state %j is online', state => {
  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('no reachability request is sent', () => {
  emitState({ type: 'wifi', isConnected: true });

  expect(global.fetch).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', () => {
  unsubscribe();
  emitState({ type: 'wifi', isConnected: true });

  expect(listener).not.toHaveBeenCalledWith(true);
});
