import type { Member } from '@desk/core/model/member';
import type { ConditionField, Operator, RoutingRule } from '@desk/core/model/routing';

export const fieldNames: Record<ConditionField, string> = {
  subject: 'Subject',
  text: 'Text',
  sender: 'Sender',
  organization: 'Organization',
  type: 'Type',
};

export const operatorNames: Record<Operator, string> = {
  contains: 'contains',
  lacks: 'does not contain',
  is: 'is',
  is_not: 'is not',
  starts_with: 'starts with',
  ends_with: 'ends with',
};

export function conditionsInWords({ conditions, match }: RoutingRule): string {
  const parts = conditions.map(
    ({ field, operator, value }) =>
      `${fieldNames[field].toLowerCase()} ${operatorNames[operator]} “${value}”`,
  );
  return parts.length === 0 ? 'For every new ticket' : `If ${parts.join(match === 'all' ? ' and ' : ' or ')}`;
}

export function actionsInWords(
  { priority, tags, assign, assigneeUids }: RoutingRule,
  members: Member[],
): string {
  const names = members.filter(({ uid }) => assigneeUids.includes(uid)).map(nameOf);
  const whom =
    assign === 'everyone' ? 'everyone in turn' : names.join(', ') + (names.length > 1 ? ' in turn' : '');
  return [
    priority && `Set priority ${priority}`,
    tags.length > 0 && `Tag ${tags.join(', ')}`,
    assign !== 'nobody' && `Assign to ${whom}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function nameOf({ displayName, removed }: Member): string {
  return removed ? `${displayName} (no longer a member)` : displayName;
}
