import { z } from 'zod';
import { reference, requiredLine, versionField } from './fields';
import { priorities, tagsField, ticketTypes } from './ticket';

export const routingLimits = { rules: 100, conditions: 20, assignees: 200, name: 60, value: 200 };

export const conditionFields = ['subject', 'text', 'sender', 'organization', 'type'] as const;
export type ConditionField = (typeof conditionFields)[number];

export const operators = ['contains', 'lacks', 'is', 'is_not', 'starts_with', 'ends_with'] as const;
export type Operator = (typeof operators)[number];

const conditionSchema = z
  .object({
    field: z.enum(conditionFields).describe("`sender` is the contact's address, and `text` the request"),
    operator: z.enum(operators),
    value: requiredLine('Value', routingLimits.value),
  })
  .refine(({ field, value }) => field !== 'type' || ticketTypes.some((type) => type === value), {
    path: ['value'],
    error: `Type must be one of ${ticketTypes.join(', ')}`,
  });
export type Condition = z.infer<typeof conditionSchema>;

export const routingRuleSchema = z
  .object({
    id: reference('Id').describe("The client's own; the rule's turn is kept under it"),
    name: requiredLine('Name', routingLimits.name),
    enabled: z.boolean(),
    match: z.enum(['all', 'any']),
    conditions: z
      .array(conditionSchema)
      .max(routingLimits.conditions, `A rule can have at most ${routingLimits.conditions} conditions`)
      .describe('With none, every ticket matches'),
    priority: z.enum(priorities).nullable(),
    tags: tagsField,
    assign: z.enum(['nobody', 'chosen', 'everyone']).describe('Among whom tickets go in turn'),
    assigneeUids: z.array(reference('Member')).max(routingLimits.assignees).describe('The chosen ones'),
  })
  .refine(({ assign, assigneeUids }) => assign !== 'chosen' || assigneeUids.length > 0, {
    path: ['assigneeUids'],
    error: 'Choose at least one person',
  })
  .refine(({ priority, tags, assign }) => priority !== null || tags.length > 0 || assign !== 'nobody', {
    path: ['assign'],
    error: 'A rule must set a priority, add a tag or assign',
  });
export type RoutingRule = z.infer<typeof routingRuleSchema>;

export const routingSchema = z.object({
  rules: z
    .array(routingRuleSchema)
    .max(routingLimits.rules, `A workspace can have at most ${routingLimits.rules} rules`)
    .refine(
      (rules) => new Set(rules.map(({ id }) => id)).size === rules.length,
      'Two rules have the same id',
    ),
  version: versionField,
});
export type Routing = z.infer<typeof routingSchema>;

export const awaySchema = z.object({ away: z.boolean() });

export const absenceSchema = z.object({ uid: z.string(), since: z.string() });
export type Absence = z.infer<typeof absenceSchema>;
