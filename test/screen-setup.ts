import 'react-native-gesture-handler/jestSetup';

jest.mock('../src/ui/theme/global.css', () => ({}));

// expo-router/testing-library installs this mock, which lacks the APIs that swipe rows use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.fn(() => false),
  FocusedInputEvents: { addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
