import { CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';
import { Linking } from 'react-native';
import { photoFormat } from '../../constants/photos';
import { requestCameraPermission } from './cameraPermission';
import { getDownloadedFile, saveDownload } from './downloads';

// The system may empty the cache directory at any time, but never the document directory.
const getPhotoDirectory = () => new Directory(Paths.document, 'clock-photos');
const getPhotoFile = (name) => new File(getPhotoDirectory(), `${name}.jpg`);

async function downsizePicture({ uri, width, height }) {
  const longSide = width > height ? 'width' : 'height';
  const size = { [longSide]: Math.min(photoFormat.maxSide, Math.max(width, height)) };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: photoFormat.quality });
  new File(uri).delete();
  return saved.uri;
}

/** The camera's picture. `ref.capturePhoto()` resolves to the temporary URI of a downsized JPEG. */
function Viewfinder({ ref, facing, onReady, onError, style }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => downsizePicture(await cameraRef.current.takePictureAsync()),
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const photos = {
  Viewfinder,
  requestPermission: requestCameraPermission,
  openSettings: () => Linking.openSettings(),

  async savePhoto(name, temporaryUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).copy(getPhotoFile(name));
  },

  /** Resolves to the file for `api.upload`, or to null when it no longer exists. */
  async loadPhoto(name) {
    const file = getPhotoFile(name);
    return file.exists ? file : null;
  },

  async deletePhoto(name) {
    const file = getPhotoFile(name);
    if (file.exists) file.delete();
  },

  /** Resolves to a local URI of a media object, and calls `download` only for an uncached one. */
  async getImageUri(key, download) {
    const file = getDownloadedFile(`media-${key}`);
    if (!file.exists) await saveDownload(file.name, (await download()).bytes);
    return file.uri;
  },
};
