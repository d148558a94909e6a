const path = require('node:path');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@noble',
  'lucide-react-native',
  'mobx[^/]*',
  'p-limit',
  'plist',
  'uuid',
  'yocto-queue',
];

/** What every Jest project here has in common. */
module.exports = {
  rootDir: path.join(__dirname, '..'),
  modulePathIgnorePatterns: ['<rootDir>/engine/target'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
