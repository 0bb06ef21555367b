require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The preset's ScrollView has no node handle, which Reanimated's scroll hooks warn about.
require('react-native').ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// react-native-sortables passes dependency arrays to Reanimated, which ignores them on a phone.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/Dependencies should only be used on the web/i.test(message))
    logWarning(message, ...details);
};
