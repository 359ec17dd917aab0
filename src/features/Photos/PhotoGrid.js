import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../../theme/measures.js';
import PhotoTile from './PhotoTile.js';

const LARGE_TEXT = 1.4;
const TABLET_WIDTH = 600;

// A full room fits one screen, unless a tile needs room for words and buttons.
const tileWidth = (tiles, { width, fontScale }) => {
  const isPlain = tiles.length > 4 && tiles.every(tile => tile.uploaded);
  if (isPlain || width / fontScale >= TABLET_WIDTH) {
    return '33.33%';
  }
  return fontScale > LARGE_TEXT ? '100%' : '50%';
};

const PhotoGrid = ({ tiles, holder }) => {
  const width = tileWidth(tiles, useWindowDimensions());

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
