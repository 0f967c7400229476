import 'expo-router/testing-library';
import 'react-native-gesture-handler/jestSetup';

import type * as Reanimated from 'react-native-reanimated';

// The router's testing library registers a mock of Reanimated that crashes react-native-actions-sheet.
// Unlike unmock, dontMock is not hoisted above the import that registers it.
jest.dontMock('react-native-reanimated');
jest.requireActual<typeof Reanimated>('react-native-reanimated').setUpTests();
