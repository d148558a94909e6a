const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Some screens wait for real sockets, and a busy machine is slow to serve them.
configure({ asyncUtilTimeout: 15_000 });
