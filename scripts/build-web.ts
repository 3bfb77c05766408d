import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { globSync } from 'tinyglobby';
import { buildServiceWorker } from './build-service-worker';
import { bundleWeb } from './bundle-web';

const folder = 'dist/web';

export async function buildWeb(): Promise<void> {
  await bundleWeb(folder);
  await buildServiceWorker(folder);
  compress();
}

function compress(): void {
  for (const file of globSync(`${folder}/**/*.{js,css,html,json,svg}`)) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}
