import '../../src/i18n';

// Without its native view, the real provider never measures the window and renders nothing.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Animations, toasts and long presses use React Native's timers. The runtime uses ManualClock.
jest.useFakeTimers();
