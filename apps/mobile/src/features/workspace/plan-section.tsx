import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { plans, type Plan } from '@desk/core/model/workspace';
import { planFeatures, planIncludes, type PlanFeature } from '@desk/core/rules/plans';
import { useAction } from '../../data/change';
import { useViewer } from '../../data/session/store';
import { confirm } from '../../ui/confirm';
import { capitalized } from '../../ui/format';
import { Group, Row } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Text } from '../../ui/text';
import { editWorkspace } from './edit-workspace';

const featureNames: Record<PlanFeature, string> = {
  tickets: 'tickets',
  contacts: 'contacts',
  alerts: 'alerts',
  knowledge: 'knowledge',
  calendar: 'calendar',
  ai: 'AI',
  sla: 'SLA targets',
  reports: 'reports',
  rules: 'routing rules',
  webhooks: 'webhooks',
};

export default function PlanSection(): ReactNode {
  const current = useViewer().workspace.plan;
  const choose = useAction(async (plan: Plan) => {
    const lost = namesOfExtras(current, plan);
    const question = {
      title: `Switch to ${capitalized(plan)}?`,
      message: `Everyone loses ${lost}. The data is kept, and comes back with a larger plan.`,
      yes: `Switch to ${capitalized(plan)}`,
    };
    if (!lost || (await confirm(question))) await editWorkspace({ plan });
  });
  return (
    <Body width="form">
      <Group>
        <View role="radiogroup" aria-label="Plan">
          {plans.map((plan, at) => (
            <Row
              key={plan}
              role="radio"
              aria-checked={plan === current}
              selected={plan === current}
              icon={plan === current ? CircleCheck : Circle}
              color={plan === current ? 'accent' : 'muted'}
              title={capitalized(plan)}
              detail={describe(plan, plans[at - 1])}
              onPress={() => plan !== current && choose.run(plan)}
            />
          ))}
        </View>
      </Group>
      <Text size="small" color="muted">
        A plan only switches features on and off; nothing is billed. Every plan has all the sign-in methods
        and multi-factor.
      </Text>
    </Body>
  );
}

function describe(plan: Plan, smaller: Plan | undefined): string {
  const extras = namesOfExtras(plan, smaller);
  return smaller ? `All of ${capitalized(smaller)}, with ${extras}` : capitalized(extras);
}

function namesOfExtras(plan: Plan, other: Plan | undefined): string {
  const extras = planFeatures[plan].filter((feature) => !other || !planIncludes(other, feature));
  return new Intl.ListFormat('en-GB').format(extras.map((feature) => featureNames[feature]));
}
