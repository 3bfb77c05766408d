const notTests = '\\.test\\.tsx?$|/testing/';
const features = '^(apps/[^/]+/src/features)/([^/]+)/';

const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: notTests, ...from }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('app-and-server-are-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid(
      'core-is-pure',
      { path: '^packages/core/' },
      { pathNot: '^packages/core/|node_modules/(zod|temporal-polyfill)/' },
    ),
    forbid(
      'features-meet-through-their-index',
      { path: features },
      { path: features, pathNot: '^$1/$2/|/features/[^/]+/index\\.tsx?$' },
    ),
    forbid(
      'foundations-know-no-feature',
      { path: '^apps/[^/]+/src/', pathNot: `${notTests}|/src/(features|cli|shell)/|/src/app\\.ts$` },
      { path: features },
    ),
    forbid(
      'tickets-know-no-later-feature',
      { path: '^apps/server/src/features/(members|contacts|tickets)/' },
      { path: features, pathNot: '/features/(members|contacts|tickets)/' },
    ),
    forbid(
      'only-routes-know-http',
      { path: '^apps/server/src/features/', pathNot: `${notTests}|routes\\.ts$` },
      { path: 'node_modules/@?fastify/' },
    ),
    forbid('routes-hold-no-sql', { path: 'routes\\.ts$' }, { path: 'node_modules/kysely/' }),
    forbid('ui-knows-no-data', { path: '^apps/mobile/src/ui/' }, { path: '^apps/mobile/src/(data|shell)/' }),
    forbid(
      'device-modules-stay-in-platform',
      { path: '^apps/mobile/src/(features|data|shell)/' },
      {
        path: 'node_modules/(expo|expo-[^/]+|burnt|idb-keyval|@react-native-community|react-native-(webview|pell-rich-editor))/',
      },
    ),
    forbid('source-imports-no-test-code', {}, { path: notTests }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(android|ios|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      extensions: ['.ts', '.tsx', '.js', '.mjs', '.d.ts'],
    },
  },
};
