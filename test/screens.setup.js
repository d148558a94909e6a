const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Some screens wait for real sockets, and a busy machine is slow to serve them.
configure({ asyncUtilTimeout: 15_000 });

// react-native-navigation prints these in every file, where they would bury warnings of our own.
const KNOWN_WARNINGS = /^\[remx\] connect|^toggling bottomTabs visibility/;
const { warn } = console;
console.warn = (...parts) => KNOWN_WARNINGS.test(parts[0]) || warn(...parts);
