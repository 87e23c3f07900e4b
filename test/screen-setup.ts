import 'react-native-gesture-handler/jestSetup';

jest.mock('../src/ui/theme/global.css', () => ({}));

// expo-router/testing-library installs this mock, which lacks the APIs that swipe rows use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.fn(() => false),
  FocusedInputEvents: { addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

// The measurements from FlashList's jestSetup.js, whose other mock refers to an export that 2.0.2 lacks.
// Without them every row is 0 high, and a list renders all of its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
