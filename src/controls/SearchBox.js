import { StyleSheet, View } from 'react-native';
import { column, space } from '../theme/measures.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Input from './Input.js';

/** `search` comes from `useSearch`. */
const SearchBox = ({ label, search, ...props }) => (
  <View style={styles.box}>
    <Input
      label={label}
      placeholder={label}
      value={search.text}
      onChangeText={search.onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
      trailing={
        search.text ? (
          <IconButton
            label="Clear search"
            icon="close"
            onPress={() => search.onChangeText('')}
          />
        ) : (
          <View style={styles.glass}>
            <Icon name="magnify" color="muted" />
          </View>
        )
      }
    />
  </View>
);

const styles = StyleSheet.create({
  box: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
  glass: { paddingRight: space.md },
});

export default SearchBox;
