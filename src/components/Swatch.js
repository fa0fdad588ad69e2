import { View } from 'react-native';

/** A job role's colour. It always stands beside the role's name. */
export function Swatch({ color, size = 10 }) {
  return (
    <View style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: color }} />
  );
}
