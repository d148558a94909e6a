const TEST_FILE = '\\.test\\.tsx?$';

const PHONE_LIBRARIES = [
  'node_modules/react-native-(navigation|keychain|webview|blob-util|share)/',
  'node_modules/@react-native-(async-storage|clipboard)/',
  '^engine/specs/',
];

/** A room may import the rooms before it and no others, so rooms form no cycle. */
const ROOMS = [
  'platform',
  'storage',
  'time',
  'text',
  'net',
  'ui',
  'scan',
  'pro',
  'devices',
  'history',
  'tools',
  'hosts',
  'login',
  'terminal',
  'settings',
  'app',
  'phone',
];

const roomOrder = ROOMS.map((room, index) => ({
  name: `${room}-imports-only-earlier-rooms`,
  from: { path: `^src/${room}/`, pathNot: TEST_FILE },
  to: { path: '^src/', pathNot: `^src/(${ROOMS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...roomOrder,
  {
    name: 'every-room-is-listed',
    from: { path: '^src/', pathNot: `^src/(${ROOMS.join('|')})/` },
    to: {},
  },
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'imports-resolve', from: {}, to: { couldNotResolve: true } },
  {
    name: 'rules-and-stores-know-no-react',
    from: { path: '^src/', pathNot: ['^src/(app|phone|platform|ui)/', '/screens/', TEST_FILE] },
    to: {
      path: [
        'node_modules/(@types/)?(react|react-native|mobx-react-lite)/',
        '^src/ui/',
        '/screens/',
      ],
    },
  },
  {
    name: 'platform-holds-only-interfaces',
    from: { path: '^src/platform/' },
    to: { dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'only-phone-imports-phone-libraries',
    from: { path: '^(src|engine/client)/', pathNot: ['^src/phone/', TEST_FILE] },
    to: { path: PHONE_LIBRARIES },
  },
  {
    name: 'shipped-code-imports-no-stand-in',
    from: { path: '^(index\\.js|(src|engine|server|terminal-page)/)', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench)/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(android|ios|vendor|engine/target)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
