import { StyleSheet } from 'react-native';
import { space } from '../theme/measures.js';
import Icon from './Icon.js';
import Scroll from './Scroll.js';
import Text from './Text.js';

/** Says why there is nothing to show, and what to do next. */
const EmptyState = ({ icon, title, message, children }) => (
  <Scroll style={styles.state}>
    <Icon name={icon} color="muted" size={56} />
    <Text role="heading" kind="title" style={styles.centred}>
      {title}
    </Text>
    <Text color="muted" style={styles.centred}>
      {message}
    </Text>
    {children}
  </Scroll>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
});

export default EmptyState;
