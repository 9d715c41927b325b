import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { opacity } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const SPRING = { damping: 24, stiffness: 420, mass: 0.6 };

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a press springs to 0.97 and gives a light haptic. */
export function Touchable({ onPress, disabled, style, ...props }: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const restingOpacity = disabled ? opacity.disabled : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * interpolate(pressProgress.get(), [0, 1], [1, opacity.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      role={props.accessibilityRole ? undefined : 'button'}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
