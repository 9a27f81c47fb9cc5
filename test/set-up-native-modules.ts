import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs Reanimated's own mock, which lacks these two hooks.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  useFrameCallback: () => ({ setActive: () => {} }),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// jest-expo's mock of the native module lacks the Android method.
jest.mock('expo-haptics');
jest.mock('expo-video', () => jest.requireActual('./loops/fake-expo-video'));
// Metro loads this component's source. Jest would load a build whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
