/* global jest */
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
// jest-expo passes for Expo Go, which has no widgets.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@maplibre/maplibre-react-native', () => ({}));

// Imports are lazy here, as in the app's bundle, and this one sets up hooks.
require('@testing-library/react-native');
require('./notification-centre');
require('./home-screen');
