import { useEffect, useImperativeHandle } from 'react';

function FakeViewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/captured.jpg' }));
  useEffect(() => void onReady(), [onReady]);
  return null;
}

/** A camera and photo files in memory. Tests clear `hasPermission` to refuse the camera. */
export function createFakePhotos() {
  const files = new Map();
  const photos = {
    files,
    hasPermission: true,
    Viewfinder: FakeViewfinder,
    requestPermission: async () => photos.hasPermission,
    savePhoto: async (name, temporaryUri) => void files.set(name, temporaryUri),
    loadPhoto: async (name) => files.get(name) ?? null,
    deletePhoto: async (name) => void files.delete(name),
    getImageUri: async (key) => `file:///cache/media-${key}`,
  };
  return photos;
}
