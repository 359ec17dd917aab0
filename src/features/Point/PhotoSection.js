import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../controls/Button.js';
import Section from '../../controls/Section.js';
import SideBySide from '../../controls/SideBySide.js';
import Text from '../../controls/Text.js';
import useWorkspace from '../../hooks/useWorkspace.js';
import { space } from '../../theme/measures.js';
import PhotoButtons from '../Photos/PhotoButtons.js';
import PhotoGrid from '../Photos/PhotoGrid.js';
import Thumbnail from '../Photos/Thumbnail.js';
import useGallery from '../Photos/useGallery.js';

/** A new photo stays with the form's draft, and joins the queue on Save. */
const PhotoSection = ({ pointId, onPreparing }) => {
  const { uploads } = useWorkspace();
  const { tiles } = useGallery({ pointId });
  const { value: newPhoto, onChange } = useController({
    name: 'newPhoto',
  }).field;

  const setNewPhoto = photo => {
    onChange(photo);
    if (newPhoto) {
      uploads.discardHeld(newPhoto);
    }
  };

  const take = async ([picture]) => {
    if (picture) {
      await onPreparing(uploads.hold(picture).then(setNewPhoto));
    }
  };

  return (
    <Section title="Photo">
      {newPhoto ? (
        <SideBySide>
          <Thumbnail tile={{ queued: newPhoto }} style={styles.picture} />
          <View style={styles.status}>
            <Text kind="label">
              {tiles.length > 0
                ? 'Replaces the old photo when you save'
                : 'Sent when you save'}
            </Text>
            <Button
              kind="danger"
              label="Remove"
              onPress={() => setNewPhoto(null)}
            />
          </View>
        </SideBySide>
      ) : (
        tiles.length > 0 && <PhotoGrid tiles={tiles} holder={{ pointId }} />
      )}
      <PhotoButtons limit={1} onPictures={take} />
    </Section>
  );
};

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
  status: { gap: space.sm },
});

export default PhotoSection;
