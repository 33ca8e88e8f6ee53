import NativePicker from 'expo-image-picker/build/ExponentImagePicker';
import { phone } from '@/lib/device/phone';
import { pickPictures } from '@/lib/device/pictures';
import { provideServices } from '@/lib/services';

jest.mock('expo-image-picker/build/ExponentImagePicker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const manipulate = (uri) => ({
    release() {},
    async renderAsync() {
      if (uri === 'damaged') throw new Error('Could not load the image');
      return {
        width: 800,
        height: 600,
        release() {},
        saveAsync: async () => ({ uri: `${uri}.jpg` }),
      };
    },
  });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

provideServices({ device: phone });

const CANCELLED = { canceled: true, assets: null };
const NOTHING = { uris: [], unreadableCount: 0 };

test('the photo picker opens without a permission, and is asked for the compatible form', async () => {
  NativePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  expect(await pickPictures(6, 'library')).toEqual(NOTHING);
  expect(NativePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(NativePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { mediaTypes: ['images'], selectionLimit: 6, preferredAssetRepresentationMode: 'compatible' },
  ]);
});

test('the camera stays shut if refused, and gives nothing if cancelled', async () => {
  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPictures(1, 'camera')).toBe('refused');
  expect(NativePicker.launchCameraAsync).not.toHaveBeenCalled();

  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  NativePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  expect(await pickPictures(1, 'camera')).toEqual(NOTHING);
});

test('an unreadable picture costs only itself', async () => {
  const assets = ['first', 'damaged', 'third'].map((uri) => ({ uri, width: 0, height: 0 }));
  NativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  expect(await pickPictures(6, 'library')).toEqual({
    uris: ['first.jpg', 'third.jpg'],
    unreadableCount: 1,
  });
});
