import Toolbar from '../controls/Toolbar.js';

const ICONS = {
  Projects: 'clipboard-text',
  Resources: 'lightning-bolt',
  Export: 'export-variant',
  Settings: 'cog',
};

// The navigator's own bar is too low for a gloved thumb, and cannot grow with its text.
const TabBar = ({ state, navigation, insets }) => (
  <Toolbar
    style={{ paddingBottom: insets.bottom }}
    items={state.routes.map(({ name }, index) => ({
      label: name,
      icon: ICONS[name],
      selected: index === state.index,
      onPress: () => navigation.navigate(name),
    }))}
  />
);

export default TabBar;
