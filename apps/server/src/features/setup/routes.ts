import { setupEndpoints } from '@desk/core/api/setup';
import type { Sample } from '../../desk/feature';
import { serve, type Route } from '../../http/route';
import { needsSetup, setUp } from './found-workspace';
import { hasSampleData, removeSampleData } from './sample-data';

export function setupRoutes(samples: Sample[]): Route[] {
  return serve(setupEndpoints, {
    getSetupState: async ({ desk }) => ({ needed: await needsSetup(desk.database.db) }),
    async setUp({ desk, body }) {
      await setUp(desk, body, samples);
      return {};
    },
    getSampleState: async ({ read }) => ({ present: await hasSampleData(read) }),
    async removeSampleData({ write }) {
      await write((it) => removeSampleData(it, samples));
      return {};
    },
  });
}
