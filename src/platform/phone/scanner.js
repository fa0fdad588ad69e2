import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { requestCameraPermission } from './cameraPermission';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

/** Fills its parent, and calls `onScan(text)` for each frame that shows a QR code. */
function ScannerView({ facing, onScan, onError }) {
  return (
    <CameraView
      facing={facing}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner = {
  isSupported: true,
  requestPermission: requestCameraPermission,
  ScannerView,
};
