import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/measures.js';
import Icon from './Icon.js';

const IconButton = ({ label, icon, color, style, onPress }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
  >
    <Icon name={icon} color={color} size={26} />
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.4 },
});

export default IconButton;
