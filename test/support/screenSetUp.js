jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app is moved by real servers, whose answers no test can wrap in act().
// The testing library's `pure` entry leaves this setting alone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
