import { LRUCache } from 'lru-cache';
import { found } from '@desk/core/model/refusal';
import { defaultSlaPolicy, slaPolicySchema, type SlaPolicy, type TargetKind } from '@desk/core/model/sla';
import type { Priority } from '@desk/core/model/ticket';
import type { Plan } from '@desk/core/model/workspace';
import { businessCalendar, type BusinessCalendar } from '@desk/core/rules/business-calendar';
import { planIncludes } from '@desk/core/rules/plans';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';
import type { Setting } from '../../desk/settings';

export const policySetting: Setting<SlaPolicy> = {
  name: 'sla',
  schema: slaPolicySchema,
  initial: defaultSlaPolicy,
};

/** A workspace's policy, with its plan and time zone taken into account. */
export interface Terms {
  policy: SlaPolicy;
  timeZone: string;
  calendar: BusinessCalendar;
  targetFor(priority: Priority, kind: TargetKind): number | null;
}

interface Stored {
  plan: Plan;
  timeZone: string;
  value: string | null;
}

// Keyed by what is stored, so a change made in another process can never be missed.
const known = new LRUCache<string, Terms, Stored>({
  max: 200,
  memoMethod: (_key, _stale, { context }) => termsFrom(context),
});

/** One query, because ticket writes wait for it. */
export async function loadTerms(read: Read): Promise<Terms> {
  const stored = found((await storedTerms(read, read))[0]);
  return known.memo(`${stored.plan} ${stored.timeZone} ${stored.value}`, { context: stored });
}

const storedTerms = prepared(({ db }, { workspaceId }: { workspaceId: string }) =>
  db
    .selectFrom('workspaces')
    .leftJoin('settings', (join) =>
      join.onRef('settings.workspaceId', '=', 'workspaces.id').on('settings.name', '=', policySetting.name),
    )
    .select(['plan', 'timeZone', 'value'])
    .where('id', '=', workspaceId),
);

function termsFrom({ plan, timeZone, value }: Stored): Terms {
  const policy = value === null ? policySetting.initial : policySetting.schema.parse(JSON.parse(value));
  const applies = policy.enabled && planIncludes(plan, 'sla');
  return {
    policy,
    timeZone,
    calendar: businessCalendar({ ...policy, timeZone }),
    targetFor: (priority, kind) => (applies ? policy.targets[priority][kind] : null),
  };
}
