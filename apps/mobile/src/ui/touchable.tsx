import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
