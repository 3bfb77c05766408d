import { chmodSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';

// The bundled CommonJS libraries call require() for Node's own modules.
const banner = `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`;

export async function buildServer(): Promise<void> {
  // The root package depends only on native addons, which cannot be bundled.
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  const threads = globSync('apps/server/src/**/*.thread.ts').map((file) => ({
    in: file,
    out: basename(file, '.ts'),
  }));
  for (const file of globSync('dist/*.{js,txt}')) rmSync(file);
  await build({
    entryPoints: [{ in: 'apps/server/src/cli/main.ts', out: 'cli' }, ...threads],
    outdir: 'dist',
    bundle: true,
    // Node keeps a module's source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'linked',
    // A library that is imported on first use gets its own file, and costs no memory until then.
    splitting: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    // import() of a bundled CommonJS build gives only a default export, so ES modules come first.
    mainFields: ['module', 'main'],
    external: Object.keys(dependencies),
    banner: { js: banner },
    logLevel: 'error',
  });
  chmodSync('dist/cli.js', 0o755);
}
