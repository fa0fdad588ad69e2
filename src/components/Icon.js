import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useColors } from '../hooks/useColors';

/** A decorative Material Community icon; `color` is a colour token or a literal colour. */
export const Icon = memo(function Icon({ name, size = 20, color = 'onSurfaceVariant', style }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
});
