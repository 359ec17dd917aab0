import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MAIN_ACTION_HEIGHT, space } from '../theme/measures.js';
import IconButton from './IconButton.js';
import OfflineBanner from './OfflineBanner.js';
import Page from './Page.js';
import Text from './Text.js';
import UnsentBar from './UnsentBar.js';

/** A Page inside the navigator. `actions` are `{ label, icon, onPress }`. */
const Screen = ({
  title,
  subtitle,
  figure,
  actions = [],
  toolbar,
  footer,
  children,
}) => {
  const navigation = useNavigation();
  const isTab = navigation.getState().type === 'tab';

  const header = (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          label="Back"
          icon="arrow-left"
          color="onPlate"
          onPress={navigation.goBack}
        />
      )}
      <View style={[styles.titles, isTab && styles.tabTitles]}>
        <Text role="heading" kind="title" color="onPlate" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text kind="detail" color="onPlateMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {figure && (
        <Text kind="figure" color="onPlate" style={styles.figure}>
          {figure}
        </Text>
      )}
      {actions.map(action => (
        <IconButton key={action.label} color="onPlate" {...action} />
      ))}
    </View>
  );

  return (
    <Page
      plate={
        <>
          {header}
          {toolbar}
        </>
      }
      footer={footer}
      aboveTabs={isTab}
    >
      <OfflineBanner />
      <UnsentBar />
      {children}
    </Page>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  titles: { flex: 1, padding: space.xs },
  figure: { paddingHorizontal: space.md },
  tabTitles: { paddingLeft: space.md },
});

export default Screen;
