import { ThemeProvider, createTheme } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { dark, light } from '../theme/palettes.js';

const LIGHT = createTheme({ mode: 'light', lightColors: light });
const DARK = createTheme({ mode: 'dark', darkColors: dark });

const PaletteProvider = ({ children }) => (
  <ThemeProvider theme={useColorScheme() === 'dark' ? DARK : LIGHT}>
    {children}
  </ThemeProvider>
);

export default PaletteProvider;
