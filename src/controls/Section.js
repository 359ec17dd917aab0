import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { space } from '../theme/measures.js';
import Text from './Text.js';

const Section = ({ title, children }) => {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <View style={styles.rail}>
        <Text role="heading" kind="plate" color="ground" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.md, marginTop: space.xs },
  rail: {
    alignItems: 'flex-start',
    borderBottomWidth: 2,
    borderColor: colors.ink,
  },
  title: {
    backgroundColor: colors.ink,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
}));

export default Section;
