import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PARTICLE_COUNT = 10;
const PARTICLE_SIZE = 5;
const TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

interface ParticleProps {
  index: number;
  color: string | undefined;
  progress: SharedValue<number>;
}

function Particle({ index, color, progress }: ParticleProps) {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = index % 2 === 0 ? 24 : 16;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

/** A small burst from the centre of its parent, played once on mount. Reduce Motion skips it. */
export function Celebration({ colors }: { colors: readonly string[] }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle
          key={index}
          index={index}
          color={colors[index % colors.length]}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: {
    position: 'absolute',
    width: PARTICLE_SIZE,
    height: PARTICLE_SIZE,
    borderRadius: PARTICLE_SIZE / 2,
  },
});
