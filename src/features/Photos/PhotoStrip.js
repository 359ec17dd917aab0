import { makeStyles } from '@rneui/themed';
import { Pressable, View } from 'react-native';
import Icon from '../../controls/Icon.js';
import Text from '../../controls/Text.js';
import { outline, space } from '../../theme/measures.js';
import Thumbnail from './Thumbnail.js';
import useGallery from './useGallery.js';

const PhotoStrip = ({ roomId, onPress }) => {
  const styles = useStyles();
  const { list, tiles, counter } = useGallery({ roomId });

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
    >
      <View style={styles.heading}>
        <Icon name="camera" />
        <Text kind="action" style={styles.title}>
          Photos
        </Text>
        {list.loaded && <Text kind="action">{counter}</Text>}
        <Icon name="chevron-right" />
      </View>
      {tiles.length > 0 && (
        <View style={styles.pictures}>
          {tiles.map(tile => (
            <View key={tile.id} style={styles.slot}>
              <Thumbnail tile={tile} style={styles.picture} />
              {tile.queued && (
                <View style={styles.badge}>
                  <Icon
                    name={
                      tile.queued.state === 'failed' ? 'alert' : 'arrow-up-bold'
                    }
                    color="onBright"
                    size={16}
                  />
                </View>
              )}
            </View>
          ))}
        </View>
      )}
    </Pressable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    ...outline,
    gap: space.md,
    margin: space.lg,
    padding: space.md,
    backgroundColor: colors.panel,
    borderColor: colors.ink,
  },
  pressed: { backgroundColor: colors.pressed },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  pictures: { flexDirection: 'row', gap: space.xs },
  slot: { flex: 1, maxWidth: 88 },
  picture: { height: 64 },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 2,
    backgroundColor: colors.caution,
  },
}));

export default PhotoStrip;
