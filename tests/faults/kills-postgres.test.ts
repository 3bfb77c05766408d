import { it } from 'vitest';
import { expectToSurviveKills, kills } from './kills';

it(`keeps every acknowledged write once through ${kills} kills, on PostgreSQL`, () =>
  expectToSurviveKills('PostgreSQL'));
