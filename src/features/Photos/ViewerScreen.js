import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import EmptyState from '../../controls/EmptyState.js';
import Notice from '../../controls/Notice.js';
import Screen from '../../controls/Screen.js';
import useDelete from '../../hooks/useDelete.js';
import FullPhoto from './FullPhoto.js';
import useGallery from './useGallery.js';

// The photo on screen and its two neighbours, to spare a poor link.
const LOADED_AT_ONCE = 3;

const ViewerScreen = ({ navigation, route }) => {
  const { holder, photoId } = route.params;
  const tiles = useGallery(holder).tiles.filter(
    tile => tile.queued || tile.uploaded,
  );
  const deletion = useDelete(
    'photos',
    () => navigation.isFocused() && navigation.goBack(),
  );
  const [shownId, setShownId] = useState(photoId);
  const [stage, setStage] = useState(null);

  const index = Math.max(
    0,
    tiles.findIndex(({ id }) => id === shownId),
  );
  const shown = tiles[index];
  if (!shown) {
    return (
      <Screen title="Photo">
        <EmptyState
          icon="delete-outline"
          title="This photo has been deleted"
          message="Go back to carry on."
        />
      </Screen>
    );
  }

  const remove = {
    label: 'Delete photo',
    icon: 'delete-outline',
    onPress: () => deletion.start(shown.id),
  };
  const measure = ({ nativeEvent: { layout } }) =>
    setStage({ width: layout.width, height: layout.height });

  return (
    <Screen
      title={`Photo ${index + 1} of ${tiles.length}`}
      actions={shown.uploaded ? [remove] : []}
      footer={deletion.problem && <Notice message={deletion.problem.message} />}
    >
      <View style={styles.stage} onLayout={measure}>
        {stage && (
          <Gallery
            // It counts by position, so it starts anew when the photos change.
            key={tiles.map(({ id }) => id).join()}
            data={tiles}
            keyExtractor={tile => tile.id}
            initialIndex={index}
            windowSize={LOADED_AT_ONCE}
            onIndexChange={at => setShownId(tiles[at].id)}
            renderItem={(tile, at) => (
              <FullPhoto tile={tile} label={`Photo ${at + 1}`} stage={stage} />
            )}
          />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});

export default ViewerScreen;
