import { it } from 'vitest';
import { expectToSurviveKills, kills } from './kills';

// Each database has a file of its own, so that the two run side by side.
it(`keeps every acknowledged write once through ${kills} kills, on SQLite`, () =>
  expectToSurviveKills('SQLite'));
