import { AppState, Linking } from 'react-native';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { KitProvider } from '@/components';
import { TorchButton } from '@/features/scanning/components/ScannerButtons';
import { ScannerPane } from '@/features/scanning/components/ScannerPane';
import { useScanner } from '@/features/scanning/hooks/useScanner';

let mockFocused;
const mockFiles = new Map();

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockFocused,
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create() {}
    write = bytes => mockFiles.set(this.uri, Buffer.from(bytes));
  },
}));
// The library's own permission hook runs, over a stand-in for its native half.
jest.mock('react-native-vision-camera/src/VisionCamera', () =>
  require('react-native-vision-camera'),
);

const played = [];
const judge = jest.fn(async code => ({ signal: code, message: `Was ${code}` }));
const lastArgument = mock => mock.mock.lastCall[0];
const appListeners = new Set();

function Scanning() {
  const scanner = useScanner({ reads: 'labels', judge });
  return (
    <>
      <ScannerPane scanner={scanner} hint="Scan" />
      <TorchButton scanner={scanner} />
    </>
  );
}

const app = () => (
  <KitProvider>
    <Scanning />
  </KitProvider>
);

async function start(permission = 'authorized') {
  VisionCamera.cameraPermissionStatus = permission;
  render(app());
  await act(async () => {});
}

const moveApp = state =>
  act(async () => {
    AppState.currentState = state;
    [...appListeners].forEach(listener => listener(state));
  });

const showCodes = (...values) =>
  act(async () =>
    lastArgument(useObjectOutput).onObjectsScanned([
      { type: 'face', faceID: 1 },
      ...values.map(value => ({ type: 'qr', value })),
    ]),
  );

beforeEach(() => {
  jest.clearAllMocks();
  mockFocused = true;
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
  useCameraPermission.mockImplementation(
    jest.requireActual('react-native-vision-camera/src/hooks/usePermission')
      .useCameraPermission,
  );
  useCameraDevice.mockReturnValue({ hasTorch: true });
  createAudioPlayer.mockImplementation(({ uri }) => ({
    seekTo: async () => {},
    play: () => played.push(mockFiles.get(uri)),
  }));
});

test('each verdict has its own sound and vibration, and a code in view gives it once', async () => {
  await start();
  for (const code of ['accepted', 'accepted', 'duplicate', 'wrong']) {
    await showCodes(code);
    expect(screen.getByText(`Was ${code}`)).toBeTruthy();
  }
  expect(trigger.mock.calls.map(([type]) => type)).toEqual([
    'impactHeavy',
    'notificationWarning',
    'notificationError',
  ]);
  expect(lastArgument(setAudioModeAsync).playsInSilentMode).toBe(true);
  expect(new Set(played.map(wav => wav.length)).size).toBe(3);
  for (const wav of played) {
    expect(wav.toString('ascii', 8, 16)).toBe('WAVEfmt ');
    expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
    expect(wav.subarray(44).some(byte => byte > 0)).toBe(true);
  }
});

test('a code that was in view when the camera stopped is a new scan later on', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  await start();
  await showCodes('accepted');
  await moveApp('background');
  await moveApp('active');
  act(() => lastArgument(Camera).onStarted());
  clock.mockReturnValue(5_000);
  await showCodes('accepted');
  clock.mockRestore();
  expect(judge).toHaveBeenCalledTimes(2);
});

test('Android reads through the scanner package, with one list of formats for each purpose', () => {
  const {
    useCodeOutput,
  } = require('../../src/platform/camera/useCodeOutput.ts');
  const onFrame = jest.fn();
  const optionsFor = reads => {
    renderHook(() => useCodeOutput(reads, onFrame));
    return lastArgument(useBarcodeScannerOutput);
  };
  optionsFor('labels').onBarcodeScanned([{ rawValue: 'A' }, {}]);
  expect(onFrame).toHaveBeenCalledWith(['A']);
  expect(optionsFor('labels').barcodeFormats).toBe(
    optionsFor('labels').barcodeFormats,
  );
  expect(optionsFor('labels').barcodeFormats).not.toContain('ean-13');
  expect(optionsFor('products').barcodeFormats).toContain('ean-13');
});

test('the torch is set only on a running camera, which rests in the background and stops with its screen', async () => {
  await start();
  expect(lastArgument(Camera)).toMatchObject({
    isActive: true,
    torchMode: undefined,
  });
  expect(useKeepAwake).toHaveBeenCalled();
  act(() => lastArgument(Camera).onStarted());
  fireEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(lastArgument(Camera).torchMode).toBe('on');

  await moveApp('background');
  expect(lastArgument(Camera).isActive).toBe(false);
  mockFocused = false;
  screen.rerender(app());
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test.each(['denied', 'not-determined'])(
  'a refusal that leaves the permission %s opens the code field, and Settings bring the camera back',
  async permission => {
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();
    await start(permission);
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(
      permission === 'denied' ? 0 : 1,
    );
    await act(async () =>
      fireEvent(screen.getByLabelText('Code'), 'submitEditing', {
        nativeEvent: { text: 'accepted' },
      }),
    );
    expect(screen.getByText('Was accepted')).toBeTruthy();

    await act(async () => fireEvent.press(screen.getByText('Open Settings')));
    expect(openSettings).toHaveBeenCalled();
    await moveApp('background');
    VisionCamera.cameraPermissionStatus = 'authorized';
    await moveApp('active');
    expect(screen.queryByLabelText('Code')).toBeNull();
    expect(lastArgument(Camera).isActive).toBe(true);
  },
);

test('a handheld scanner types into a field that opens no keyboard', async () => {
  await start();
  const field = screen.getByTestId('handheld-scanner', {
    includeHiddenElements: true,
  });
  expect(field.props.showSoftInputOnFocus).toBe(false);
  await act(async () =>
    field.props.onSubmitEditing({ nativeEvent: { text: 'wrong' } }),
  );
  expect(screen.getByText('Was wrong')).toBeTruthy();
});

test("a handheld's codes stay apart although the field still holds the earlier ones", async () => {
  await start();
  const enter = text =>
    act(async () =>
      screen
        .getByTestId('handheld-scanner', { includeHiddenElements: true })
        .props.onSubmitEditing({ nativeEvent: { text } }),
    );
  await enter('accepted');
  // Some scanners end a code with two key presses.
  await enter('accepted');
  await enter('acceptedaccepted');
  await enter('acceptedacceptedwrong');
  expect(judge.mock.calls.map(([code]) => code)).toEqual([
    'accepted',
    'accepted',
    'wrong',
  ]);
});
