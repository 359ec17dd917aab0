import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import Notice from '../../controls/Notice.js';
import useColors from '../../hooks/useColors.js';
import { space } from '../../theme/measures.js';
import usePhotoUri from './usePhotoUri.js';

/** The thumbnail, which the phone already has, shows until the photo arrives. */
const FullPhoto = ({ tile, label, stage }) => {
  const colors = useColors();
  const thumbnail = usePhotoUri(tile, true);
  const { uri, failed, onError } = usePhotoUri(tile, false);
  const { width, height } = tile.record ?? tile.queued;
  const size = width ? fitContainer(width / height, stage) : stage;

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
      {!failed && <ActivityIndicator size="large" color={colors.onPlate} />}
      {tile.record && thumbnail.uri && (
        <Image
          source={{ uri: thumbnail.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && !failed && (
        // Android would otherwise shrink it to the screen, and a zoom show no more.
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {failed && <Notice message="This photo can’t be loaded right now." />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', padding: space.lg },
});

export default FullPhoto;
