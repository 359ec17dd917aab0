import { makeStyles } from '@rneui/themed';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { outline, space } from '../theme/measures.js';
import Icon from './Icon.js';
import Text from './Text.js';

const TONES = {
  error: { icon: 'alert-octagon', color: 'danger' },
  warning: { icon: 'alert', color: 'onBright' },
  info: { icon: 'information-outline', color: 'ink' },
};

const Notice = ({ tone = 'error', message, children }) => {
  const styles = useStyles();
  const { icon, color } = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.notice, styles[tone]]}>
      <View accessible role="alert" style={styles.line}>
        <Icon name={icon} color={color} />
        <Text kind="label" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  notice: { ...outline, gap: space.md, padding: space.md },
  error: { backgroundColor: colors.panel, borderColor: colors.danger },
  warning: { backgroundColor: colors.caution, borderColor: colors.onBright },
  info: { backgroundColor: colors.panel, borderColor: colors.rule },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1 },
}));

export default Notice;
