import { z } from 'zod';
import type { RoutingRule } from '@desk/core/model/routing';
import { nextInTurn } from '@desk/core/rules/ticket-routing';
import type { Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { activeMembers } from '../members';
import { absences } from './away';

/** Who got each rule's last ticket. It is kept apart from the rules, so that a ticket never conflicts with an edit. */
const turnsSetting: Setting<[ruleId: string, uid: string][]> = {
  name: 'routing-turns',
  schema: z.array(z.tuple([z.string(), z.string()])),
  initial: [],
};

/** Whose turn it is under `rule`, one of `rules`. Undefined if all of its people are away or gone. */
export async function takeTurn(
  write: Write,
  rule: RoutingRule,
  rules: RoutingRule[],
): Promise<string | undefined> {
  if (rule.assign === 'nobody') return undefined;
  const away = new Set((await absences(write)).map(({ uid }) => uid));
  const present = (await activeMembers(write))
    .filter(({ uid, sample }) => (rule.assign === 'everyone' ? !sample : rule.assigneeUids.includes(uid)))
    .flatMap(({ uid }) => (away.has(uid) ? [] : uid));
  const turns = new Map(await readSetting(write, turnsSetting));
  const uid = nextInTurn(present, turns.get(rule.id));
  if (!uid) return undefined;
  const current = [...turns.set(rule.id, uid)].filter(([ruleId]) => rules.some(({ id }) => id === ruleId));
  await saveSetting(write, turnsSetting, current);
  return uid;
}
