import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useColors from '../hooks/useColors.js';
import useOnline from '../hooks/useOnline.js';
import { space } from '../theme/measures.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import NoAccess from './NoAccess.js';
import Text from './Text.js';

/** Takes the place of something that has not arrived, and says why. */
const Waiting = ({ problem, onRetry }) => {
  const online = useOnline();
  const colors = useColors();

  if (problem?.code === 'permission-denied') {
    return <NoAccess />;
  }
  if (!online) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Not on this phone yet"
        message="This needs a connection to load."
      />
    );
  }
  if (problem) {
    return (
      <EmptyState
        icon="alert-outline"
        title="Couldn’t load"
        message={problem.message}
      >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.ink} />
      <Text color="muted">Loading…</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});

export default Waiting;
