import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const shared = ['package-lock.json', 'packages/core/src/**', 'scripts/**'];

const parts = [
  { name: 'server', build: buildServer, inputs: ['apps/server/src/**'] },
  { name: 'web', build: buildWeb, inputs: ['apps/mobile/*', 'apps/mobile/{src,public,assets}/**'] },
];

// Arguments name the parts to build; without any, all are built.
const asked = process.argv.slice(2);

for (const { name, build, inputs } of parts.filter(
  (part) => asked.length === 0 || asked.includes(part.name),
)) {
  const stamp = `dist/.${name}-built`;
  const fingerprint = fingerprintOf([...shared, ...inputs]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;
  console.log(`Building the ${name} part…`);
  mkdirSync('dist', { recursive: true });
  writeFileSync(stamp, '');
  await build();
  writeFileSync(stamp, fingerprint);
}

function fingerprintOf(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { ignore: ['**/*.test.*'] }).sort())
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
