import { makeStyles } from '@rneui/themed';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../controls/Icon.js';
import usePhotoUri from './usePhotoUri.js';

/** A tile's small picture, over a placeholder that shows until it has loaded. */
const Picture = ({ tile, style }) => {
  const styles = useStyles();
  const { uri, failed, onError } = usePhotoUri(tile, true);

  return (
    <View style={[styles.frame, style]}>
      <Icon
        name={failed ? 'image-off-outline' : 'image-outline'}
        color="muted"
        size={32}
      />
      {uri && !failed && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const EmptySlot = ({ style }) => (
  <View style={[useStyles().frame, style]}>
    <Icon name="cellphone-wireless" color="muted" size={32} />
  </View>
);

const Thumbnail = ({ tile, style }) =>
  tile.queued || tile.uploaded ? (
    <Picture tile={tile} style={style} />
  ) : (
    <EmptySlot style={style} />
  );

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.pressed,
  },
}));

export default Thumbnail;
