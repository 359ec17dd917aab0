import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../../theme/measures.js';
import PhotoTile from './PhotoTile.js';

const LARGE_TEXT = 1.4;

const PhotoGrid = ({ tiles, holder }) => {
  const width = useWindowDimensions().fontScale > LARGE_TEXT ? '100%' : '50%';

  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) => (
        <View key={tile.id} style={[styles.cell, { width }]}>
          <PhotoTile tile={tile} holder={holder} label={`Photo ${index + 1}`} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});

export default PhotoGrid;
