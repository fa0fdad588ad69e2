import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { photoFormat } from '../../constants/photos';
import { photos } from './photos';
import { scanner } from './scanner';

const mockTakePicture = jest.fn();
const mockResize = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///mock/cache/small.jpg' }) }),
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.of(7));
  return file;
}

describe('camera', () => {
  async function capturePhoto(size) {
    const original = createCacheFile('original.jpg');
    mockTakePicture.mockResolvedValue({ uri: original.uri, ...size });
    const ref = createRef();
    render(<photos.Viewfinder ref={ref} facing="front" />);
    await ref.current.capturePhoto();
    return original;
  }

  test.each([true, false])('requestPermission resolves to granted: %s', async (granted) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

    await expect(photos.requestPermission()).resolves.toBe(granted);
  });

  test.each([
    [{ width: 4032, height: 3024 }, { width: photoFormat.maxSide }],
    [{ width: 3024, height: 4032 }, { height: photoFormat.maxSide }],
    [{ width: 320, height: 240 }, { width: 320 }],
  ])('a picture of %j is resized to %j', async (size, expectedSize) => {
    await capturePhoto(size);

    expect(mockResize).toHaveBeenCalledWith(expectedSize);
  });

  test('the full-size picture is deleted', async () => {
    const original = await capturePhoto({ width: 4032, height: 3024 });

    expect(original.exists).toBe(false);
  });

  test('the scanner reports the text of a QR code', () => {
    const onScan = jest.fn();
    render(<scanner.ScannerView facing="front" onScan={onScan} />);

    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type: 'qr', data: 'B-1042' });

    expect(onScan).toHaveBeenCalledWith('B-1042');
  });
});

describe('clock photos', () => {
  test('a saved photo outlives its copy in the cache directory', async () => {
    const captured = createCacheFile('captured.jpg');
    await photos.savePhoto('kept', captured.uri);

    captured.delete();

    expect(await (await photos.loadPhoto('kept')).bytes()).toEqual(Uint8Array.of(7));
  });

  test('a deleted photo loads as null', async () => {
    await photos.savePhoto('deleted', createCacheFile('captured.jpg').uri);

    await photos.deletePhoto('deleted');

    await expect(photos.loadPhoto('deleted')).resolves.toBeNull();
  });
});

describe('media images', () => {
  const download = jest.fn(async () => ({ bytes: Uint8Array.of(1, 2) }));

  test('an image is downloaded once', async () => {
    await photos.getImageUri('cached', download);
    await photos.getImageUri('cached', download);

    expect(download).toHaveBeenCalledTimes(1);
  });

  test('a write that fails leaves no empty image in the cache', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await expect(photos.getImageUri('retried', download)).rejects.toThrow('No space left');

    const uri = await photos.getImageUri('retried', download);

    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2));
  });
});
