import * as ImagePicker from 'expo-image-picker';
import { deviceFiles } from './device-files';
import type { Pickers } from './types';

export const photoPickers: Pickers = {
  photoSources: ['camera', 'library'],
  async pickPhotos(source, most) {
    const fromCamera = source === 'camera';
    const { granted } = await (fromCamera
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    if (!granted) return null;
    const { assets } = await (fromCamera
      ? ImagePicker.launchCameraAsync({ quality: 0.9 })
      : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }));
    return Promise.all(
      (assets ?? []).map(({ uri, fileName, mimeType }) =>
        deviceFiles.fromUri(uri, fileName ?? 'photo.jpg', mimeType ?? 'image/jpeg'),
      ),
    );
  },
};
