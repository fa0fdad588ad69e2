import { useEffect, useEffectEvent, useRef } from 'react';
import { openCamera, stopStream, VIDEO_STYLE } from './camera';

const DETECTION_INTERVAL_MS = 200;

/** Fills its parent, and calls `onScan(text)` for each frame that shows a QR code. */
function ScannerView({ facing, onScan, onError }) {
  const videoRef = useRef(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    let isMounted = true;

    async function detectCodes(stream) {
      const detector = new window.BarcodeDetector({ formats: ['qr_code'] });
      video.srcObject = stream;
      await video.play();
      while (isMounted) {
        const [code] = await detector.detect(video);
        if (code && isMounted) reportScan(code.rawValue);
        await new Promise((resolve) => setTimeout(resolve, DETECTION_INTERVAL_MS));
      }
    }

    openCamera(facing)
      .then((stream) => detectCodes(stream).finally(() => stopStream(stream)))
      .catch(() => isMounted && reportError());
    return () => {
      isMounted = false;
    };
  }, [facing]);

  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return <video ref={videoRef} muted playsInline style={{ ...VIDEO_STYLE, transform }} />;
}

// expo-camera's browser scanner downloads its decoder from another host, so it is not used.
export const scanner = {
  isSupported: 'BarcodeDetector' in window && 'mediaDevices' in navigator,
  // The browser asks when ScannerView opens the camera, and a refusal reaches onError.
  requestPermission: async () => true,
  ScannerView,
};
