import { z } from 'zod';
import { weekdays } from '@desk/core/model/business-hours';
import { slaPolicySchema, targetKinds, type SlaPolicy, type TargetKind } from '@desk/core/model/sla';
import { priorities, type Priority } from '@desk/core/model/ticket';

/** Hours as they are typed. Blank means no target. */
export type TypedTargets = Record<Priority, Record<TargetKind, string>>;
export type PolicyValues = Omit<SlaPolicy, 'targets'> & { targets: TypedTargets };

/** A part of the form. `errorAt` takes a path within it, such as `monday.0.to`. */
export interface PartProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  errorAt: (path?: string) => string | undefined;
}

// Two decimals name every minute, and keep "1,000" from being read as one hour.
const typedHours = z
  .string()
  .trim()
  .regex(/^(\d{0,5}([.,]\d{1,2})?)$/, 'A target must be a number of hours, such as 4 or 0.5')
  .transform((text) => (text ? Math.round(Number(text.replace(',', '.')) * 60) : null));

/** "9", "9:30", "9.30" and "0930" are all times. Anything else is left for the policy's own check to name. */
const typedTime = z.string().transform((text) => {
  const [, hours, minutes = '00'] = /^(\d\d?)[:.]?(\d\d)?$/.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : text;
});

const typedPeriod = z
  .object({ from: typedTime, to: typedTime })
  .transform(({ from, to }) => ({ from, to: to === '00:00' ? '24:00' : to }));

export const policyFormSchema: z.ZodType<SlaPolicy> = z
  .looseObject({
    targets: z.record(z.enum(priorities), z.record(z.enum(targetKinds), typedHours)),
    week: z.record(z.enum(weekdays), z.array(typedPeriod)),
  })
  .transform((values): unknown => values)
  .pipe(slaPolicySchema);

export function valuesOf(policy: SlaPolicy): PolicyValues {
  const hours = (minutes: number | null): string =>
    minutes === null ? '' : String(Number((minutes / 60).toFixed(2)));
  const targets = priorities.map((priority) => {
    const { reply, resolution } = policy.targets[priority];
    return [priority, { reply: hours(reply), resolution: hours(resolution) }];
  });
  return { ...policy, targets: Object.fromEntries(targets) as TypedTargets };
}
