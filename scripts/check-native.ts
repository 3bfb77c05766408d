import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo';

// Bundling for phones finds imports that only the web accepts, and needs neither platform's SDK.
const folder = mkdtempSync(join(tmpdir(), 'desk-native-'));
// Hermes' compiler is not shipped for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
try {
  expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode);
} finally {
  rmSync(folder, { recursive: true });
}
