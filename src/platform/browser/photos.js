import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { photoFormat } from '../../constants/photos';
import { openCamera, stopStream, VIDEO_STYLE } from './camera';
import { storage } from './storage';

const capturedBlobs = new Map();
const imageUriByKey = new Map();

const getStorageKey = (name) => `photo-file:${name}`;

async function captureFrame(video) {
  const scale = Math.min(1, photoFormat.maxSide / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
  const blob = await new Promise((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', photoFormat.quality),
  );
  const uri = URL.createObjectURL(blob);
  capturedBlobs.set(uri, blob);
  return uri;
}

function Viewfinder({ ref, facing, onReady, onError, style }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ capturePhoto: () => captureFrame(videoRef.current) }));

  useEffect(() => {
    const video = videoRef.current;
    const opening = openCamera(facing);
    opening.then(
      (stream) => (video.srcObject = stream),
      (error) => reportError(error),
    );
    return () => void opening.then(stopStream, () => {});
  }, [facing]);

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline onPlaying={onReady} style={VIDEO_STYLE} />
    </View>
  );
}

/** The browser's version of src/platform/phone/photos.js. */
export const photos = {
  Viewfinder,
  // A page cannot open the browser's settings.
  openSettings: null,

  async requestPermission() {
    try {
      stopStream(await openCamera('front'));
      return true;
    } catch {
      return false;
    }
  },

  async savePhoto(name, temporaryUri) {
    // Safari's private mode refuses a Blob in IndexedDB, but stores an ArrayBuffer.
    await storage.setItem(getStorageKey(name), await capturedBlobs.get(temporaryUri).arrayBuffer());
    capturedBlobs.delete(temporaryUri);
  },

  async loadPhoto(name) {
    const bytes = await storage.getItem(getStorageKey(name));
    return bytes && new File([bytes], `${name}.jpg`, { type: 'image/jpeg' });
  },

  deletePhoto: (name) => storage.removeItem(getStorageKey(name)),

  async getImageUri(key, download) {
    if (!imageUriByKey.has(key)) {
      const { bytes, mimeType } = await download();
      imageUriByKey.set(key, URL.createObjectURL(new Blob([bytes], { type: mimeType })));
    }
    return imageUriByKey.get(key);
  },
};
