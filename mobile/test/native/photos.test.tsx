import { Linking } from 'react-native';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { KitProvider, PhotoChoices } from '@/components';
import { pickPhoto } from '@/platform/photos';
import { shareFile } from '@/platform/share';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create({ overwrite } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error('It exists');
    }
    write = content => mockFiles.set(this.uri, content);
  },
}));

const picked = bytes => ({
  assets: [{ base64: Buffer.from(bytes).toString('base64') }],
});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['camera', launchCamera, 1],
  ['library', launchImageLibrary, 0],
])('the %s gives the bytes of a shrunk photo', async (origin, launch, asks) => {
  launch.mockResolvedValueOnce(picked([0xff, 0xd8, 0xff, 0]));
  expect([...(await pickPhoto(origin))]).toEqual([0xff, 0xd8, 0xff, 0]);
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(asks);
  // The picker shrinks only when given both sides, and re-encodes only below quality 1.
  expect(launch.mock.calls[0][0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.7,
    includeBase64: true,
  });
});

test('the picker cannot be swiped away, which on iOS can answer twice and abort the app', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
  await pickPhoto('library');
  expect(launchImageLibrary.mock.lastCall[0].presentationStyle).toBe(
    'overFullScreen',
  );
});

test('cancelling gives no photo and no error', async () => {
  launchCamera.mockResolvedValueOnce({ didCancel: true });
  expect(await pickPhoto('camera')).toBeUndefined();
});

test.each([
  ['has no camera', { errorCode: 'camera_unavailable' }],
  ['could not be read', { errorCode: 'others' }],
  ['larger than 5 MB', picked(Buffer.alloc(5 * 2 ** 20 + 1))],
])('a failure says "%s"', async (words, response) => {
  launchCamera.mockResolvedValueOnce(response);
  await expect(pickPhoto('camera')).rejects.toThrow(words);
});

test('a denied camera leads to Settings, and the library still works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
  launchImageLibrary.mockResolvedValueOnce(picked([1]));
  const onPhoto = jest.fn();
  render(
    <KitProvider>
      <PhotoChoices onPhoto={onPhoto} />
    </KitProvider>,
  );

  fireEvent.press(screen.getByText('Take photo'));
  fireEvent.press(await screen.findByText(/not allowed to use the camera/));
  expect(launchCamera).not.toHaveBeenCalled();
  expect(openSettings).toHaveBeenCalled();

  fireEvent.press(screen.getByText('Choose photo'));
  await waitFor(() => expect(onPhoto).toHaveBeenCalledWith(Uint8Array.of(1)));
});

test('sharing again under the same name hands over the newer content', async () => {
  const file = { name: 'log.txt', mimeType: 'text/plain' };
  await shareFile({ ...file, content: 'older' });
  await shareFile({ ...file, content: 'newer' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(mockFiles.get(uri)).toBe('newer');
  expect(options.mimeType).toBe('text/plain');
});
