import { invalidField, isRefusal, requireVersion } from '@desk/core/model/refusal';
import { routingSchema, type Routing, type RoutingRule } from '@desk/core/model/routing';
import type { Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { recordAudit } from '../audit';
import { loadMember } from '../members';

export const rulesSetting: Setting<Routing> = {
  name: 'routing-rules',
  schema: routingSchema,
  initial: { rules: [], version: 1 },
};

export async function changeRules(write: Write, { rules, version }: Routing): Promise<Routing> {
  await requireKnownMembers(write, rules);
  requireVersion(await readSetting(write, rulesSetting), version);
  const routing = { rules, version: version + 1 };
  await saveSetting(write, rulesSetting, routing);
  const names = rules.map(({ name, enabled }) => (enabled ? name : `${name} (off)`));
  await recordAudit(write, 'Changed the routing rules', names.join(', ') || 'No rules');
  write.announce({ topic: 'routing' });
  return routing;
}

// A former member passes, or their leaving would block every later change to the list.
async function requireKnownMembers(write: Write, rules: RoutingRule[]): Promise<void> {
  for (const uid of new Set(rules.flatMap(({ assigneeUids }) => assigneeUids))) {
    await loadMember(write, uid).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      const index = rules.findIndex(({ assigneeUids }) => assigneeUids.includes(uid));
      throw invalidField(`rules.${index}.assigneeUids`, 'Assignee is not a member of this workspace');
    });
  }
}
