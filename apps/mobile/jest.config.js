const path = require('node:path');
const { globSync } = require('tinyglobby');

const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',

  'burnt',
  'immer',
  '@native-html',
  'stringify-entities',
  'character-entities',
  'uuid',
  'uqr',
  'temporal-',
  'p-limit',
  'yocto-queue',
];
const nativeStandIns = globSync('src/testing/device*.tsx', { cwd: __dirname, absolute: true }).sort();
const lucide = path.dirname(require.resolve('lucide-react-native'));

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: nativeStandIns,
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js` },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, forceExit: true };
