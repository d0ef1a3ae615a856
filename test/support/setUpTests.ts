import { format } from 'node:util';

// The package registers its hooks on import, which must precede the first test.
import { cleanupAsync, configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first test of a file also loads, and on a cold cache compiles, the modules that it uses.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 2_000 });

// React's development build captures a stack for each element and reads the time for each
// component. Jest makes stacks 100 frames deep, and the preset's mock records every call.
Error.stackTraceLimit = 15;
performance.now = Date.now;

let loggedErrors: string[] = [];

beforeEach(() => {
  loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => loggedErrors.push(format(...values)));
});

afterEach(async () => {
  await cleanupAsync();
  runCleanups();
  jest.useRealTimers();
  jest.mocked(console.error).mockRestore();
  if (loggedErrors.length > 0) throw new Error(`console.error was called:\n${loggedErrors[0]}`);
});
