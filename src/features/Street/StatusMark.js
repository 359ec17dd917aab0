import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Icon from '../../controls/Icon.js';
import { outline } from '../../theme/measures.js';

const SIZE = 32;
const GLYPHS = {
  complete: { name: 'check-bold', color: 'panel' },
  draft: { name: 'pencil', color: 'onBright' },
};

/** Shape and glyph tell the two apart as well as colour does. */
const StatusMark = ({ status }) => {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles[status]]}>
      <Icon size={18} {...GLYPHS[status]} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    ...outline,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.onBright,
  },
  complete: { borderRadius: SIZE / 2, backgroundColor: colors.good },
  draft: { backgroundColor: colors.caution },
}));

export default StatusMark;
