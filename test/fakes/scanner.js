import { View } from 'react-native';

/** Tests show a code to the camera with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
export function createFakeScanner() {
  return {
    isSupported: true,
    requestPermission: jest.fn(async () => true),
    ScannerView: (props) => <View testID="camera" {...props} />,
  };
}
