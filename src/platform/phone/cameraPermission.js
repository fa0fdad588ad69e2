import { Camera } from 'expo-camera';

export async function requestCameraPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
