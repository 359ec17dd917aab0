import { Platform } from 'react-native';

const condensed = {
  fontFamily: Platform.select({
    ios: 'Avenir Next Condensed',
    default: 'sans-serif-condensed',
  }),
  fontWeight: '700',
};
const engraved = {
  ...condensed,
  textTransform: 'uppercase',
  letterSpacing: 0.8,
};

export const type = {
  brand: { ...engraved, fontSize: 40, letterSpacing: 3 },
  figure: { ...condensed, fontSize: 28 },
  title: { ...condensed, fontSize: 23 },
  action: { ...engraved, fontSize: 17, letterSpacing: 0.4 },
  plate: { ...engraved, fontSize: 14 },
  strong: { fontSize: 17, fontWeight: '700' },
  body: { fontSize: 17 },
  label: { fontSize: 15, fontWeight: '700' },
  detail: { fontSize: 15 },
};
