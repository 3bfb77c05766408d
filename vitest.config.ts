import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 30_000 } } };
const verySlow = { ...slow, testTimeout: 1_800_000 };

export default defineConfig({
  test: {
    projects: [
      {
        // Needs only Node. The app's .test.tsx files render screens, and belong to Jest.
        test: {
          name: 'unit',
          include: ['{apps,packages}/*/src/**/*.test.ts', 'tests/unit/**/*.test.ts'],
          ...slow,
        },
      },
      // Needs the build, and the programs that .ci/run installs.
      { test: { name: 'services', include: ['tests/services/**/*.test.ts'], ...slow } },
      // Needs TEST_CORPUS, a folder of real mails and conversations.
      { test: { name: 'corpus', include: ['tests/corpus/**/*.test.ts'], ...slow } },
      // Needs the built server and PostgreSQL's programs, and root in order to mount a disk that it fills.
      { test: { name: 'faults', include: ['tests/faults/**/*.test.ts'], ...verySlow } },
      // Needs the build, git and npm's registry.
      { test: { name: 'install', include: ['tests/install/**/*.test.ts'], ...verySlow } },
    ],
  },
});
