import type { ReflectionTag } from '@habit/core';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Brain from 'lucide-react-native/icons/brain';
import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '../../ui';

export const TAG_APPEARANCES: Record<ReflectionTag, { label: string; icon: IconComponent }> = {
  time: { label: 'Time', icon: Clock },
  energy: { label: 'Energy', icon: BatteryLow },
  forgot: { label: 'Forgot', icon: Brain },
  mood: { label: 'Mood', icon: CloudRain },
  social: { label: 'Social', icon: Users },
  travel: { label: 'Travel', icon: Plane },
  other: { label: 'Other', icon: Ellipsis },
};
