import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Text from '../../controls/Text.js';
import useProjects from '../../hooks/useProjects.js';
import { space } from '../../theme/measures.js';
import Thumbnail from './Thumbnail.js';
import UploadStatus from './UploadStatus.js';

const UnsentRow = ({ photo }) => {
  const styles = useStyles();
  const project = useProjects().rows.find(
    ({ id }) => id === photo.place.projectId,
  );

  return (
    <View style={styles.row}>
      <Thumbnail tile={{ queued: photo }} style={styles.picture} />
      <View style={styles.status}>
        <View>
          <Text kind="strong">{photo.place.name}</Text>
          {project && (
            <Text kind="detail" color="muted" numberOfLines={1}>
              {project.name}
            </Text>
          )}
        </View>
        <UploadStatus photo={photo} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  picture: { width: 96, height: 96 },
  status: { flex: 1, gap: space.sm },
}));

export default UnsentRow;
