import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import 'react-native-gesture-handler/jestSetup';

// No test measures time, and a busy machine must not fail one.
configure({ asyncUtilTimeout: 20_000 });

// The library's own clean-up waits a turn first, in which a timer can render outside `act`.
afterEach(cleanupAsync);

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// Jest lays nothing out, so FlashList is told the sizes that it would measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});

// A real build reads its scheme from the app's config, and the link from the system.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `wildmark://${path}`,
  getLinkingURL: jest.fn(() => null),
}));

// Jest's views have no native handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// It acts on a timer, which would make a test depend on its own speed. The browser tests keep it.
jest.mock('@/app/navigation/WarmUp', () => ({ WarmUp: ({ children }) => children }));
