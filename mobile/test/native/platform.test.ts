import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { installFormDataPatch } from 'expo/src/winter/FormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { onConnectionChange } from '@/platform/connection';
import { onForegroundChange } from '@/platform/foreground';
import { secureStore } from '@/platform/secureStore';
import { photoForm } from '@/platform/upload';

const mockKeystore = new Map();

// The preset mocks away Expo's patch of FormData, which a phone has.
jest.unmock('expo/src/winter/FormData');

jest.mock('react-native', () => {
  const native = jest.requireActual('react-native');
  native.NativeModules.RNKeychainManager = {
    async setGenericPasswordForOptions(options, username, password) {
      mockKeystore.set(options.service, { ...options, username, password });
      return { service: options.service };
    },
    getGenericPasswordForOptions: async ({ service }) =>
      mockKeystore.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      mockKeystore.delete(service),
  };
  return native;
});

test('the keystore holds one value, for this device only', async () => {
  expect(await secureStore.read()).toBeNull();
  await secureStore.write('first');
  await secureStore.write('second');
  expect(await secureStore.read()).toBe('second');
  expect([...mockKeystore.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
  await secureStore.clear();
  expect(await secureStore.read()).toBeNull();
});

test("Expo's fetch can encode a photo's form", async () => {
  installFormDataPatch(NativeFormData);
  global.FormData = NativeFormData;
  const form = photoForm(new TextEncoder().encode('JPEG bytes'));
  const { body } = await convertFormDataAsync(form);
  expect(Buffer.from(body).toString()).toMatch(
    /name="file"; filename="[\w-]+\.jpg"\r\ncontent-type: image\/jpeg\r\n\r\nJPEG bytes\r\n/,
  );
});

test('the connection is probed at our server, and counts as up while unknown', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://orders.example.com/health',
      useNativeReachability: false,
    }),
  );
  const heard = [];
  onConnectionChange(connected => heard.push(connected));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: false, isInternetReachable: null });
  expect(heard).toEqual([true, false, false]);
});

test('the app is in front only while active', () => {
  const heard = [];
  onForegroundChange(inFront => heard.push(inFront));
  const [, report] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => report(state));
  expect(heard).toEqual([false, false, true]);
});

describe("the server's address", () => {
  function load(address, debug) {
    const before = [process.env.EXPO_PUBLIC_SERVER_URL, global.__DEV__];
    [process.env.EXPO_PUBLIC_SERVER_URL, global.__DEV__] = [address, debug];
    let loaded;
    try {
      jest.isolateModules(() => (loaded = require('@/platform/serverUrl')));
    } finally {
      [process.env.EXPO_PUBLIC_SERVER_URL, global.__DEV__] = before;
    }
    return loaded.serverUrl;
  }

  test('must be HTTPS in a release', () => {
    expect(load('https://orders.example.com/', false)).toBe(
      'https://orders.example.com',
    );
    expect(() => load('http://orders.example.com', false)).toThrow('https://');
  });

  test('may be HTTP in a debug build, but must be set', () => {
    expect(load('http://localhost:3000', true)).toBe('http://localhost:3000');
    expect(() => load('', true)).toThrow('EXPO_PUBLIC_SERVER_URL');
  });
});
