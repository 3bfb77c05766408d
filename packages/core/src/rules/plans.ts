import type { Plan } from '../model/workspace';

const basic = ['tickets', 'contacts', 'alerts', 'knowledge', 'calendar'] as const;
const pro = [...basic, 'ai', 'sla', 'reports'] as const;
const enterprise = [...pro, 'rules', 'webhooks'] as const;

export type PlanFeature = (typeof enterprise)[number];

export const planFeatures: Record<Plan, readonly PlanFeature[]> = { basic, pro, enterprise };

export function planIncludes(plan: Plan, feature: PlanFeature): boolean {
  return planFeatures[plan].includes(feature);
}
