import { Image } from 'expo-image';

export function Logo({ size }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
