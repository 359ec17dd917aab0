import { makeStyles } from '@rneui/themed';
import { Pressable, View } from 'react-native';
import Button from '../../controls/Button.js';
import Text from '../../controls/Text.js';
import useDelete from '../../hooks/useDelete.js';
import useOnline from '../../hooks/useOnline.js';
import useOpen from '../../hooks/useOpen.js';
import { outline, space } from '../../theme/measures.js';
import Thumbnail from './Thumbnail.js';
import UploadStatus from './UploadStatus.js';

const PhotoTile = ({ tile, holder, label }) => {
  const styles = useStyles();
  const open = useOpen();
  const online = useOnline();
  const deletion = useDelete('photos');

  const isElsewhere = !tile.queued && !tile.uploaded;

  return (
    <View
      style={[styles.tile, tile.queued?.state === 'failed' && styles.failed]}
    >
      <Pressable
        role="button"
        aria-label={label}
        disabled={isElsewhere}
        onPress={() => open('Viewer', { holder, photoId: tile.id })}
        onLongPress={() => tile.uploaded && deletion.start(tile.id)}
        style={({ pressed }) => (pressed || deletion.busy) && styles.dimmed}
      >
        <Thumbnail tile={tile} style={styles.picture} />
      </Pressable>
      {(!tile.uploaded || deletion.problem) && (
        <View style={styles.status}>
          {tile.queued && <UploadStatus photo={tile.queued} />}
          {isElsewhere && (
            <>
              <Text kind="label">
                Waiting on {tile.record.ownerName}’s phone
              </Text>
              <Button
                kind="danger"
                label="Free slot"
                busy={deletion.busy}
                disabled={!online}
                onPress={() => deletion.start(tile.id)}
              />
            </>
          )}
          {deletion.problem && (
            <Text role="alert" kind="label" color="danger">
              Not deleted. {deletion.problem.message}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: { ...outline, backgroundColor: colors.panel, borderColor: colors.edge },
  failed: { borderColor: colors.danger },
  dimmed: { opacity: 0.5 },
  picture: { aspectRatio: 4 / 3 },
  status: { gap: space.sm, padding: space.sm },
}));

export default PhotoTile;
