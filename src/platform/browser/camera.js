const FACING_MODES = { front: 'user', back: 'environment' };

export const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export async function openCamera(facing) {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: FACING_MODES[facing] } });
}

export function stopStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}
