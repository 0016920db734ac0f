import type { ComponentType } from 'react';

/** A lucide icon. Import each from `lucide-react-native/icons/NAME`: the root import adds all. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
