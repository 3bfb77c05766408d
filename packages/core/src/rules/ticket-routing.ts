import { conditionFields, type ConditionField, type Operator, type RoutingRule } from '../model/routing';
import { fold } from './search-words';

/** What the conditions read about a new ticket. */
export type Arrival = Record<ConditionField, string>;

const tests: Record<Operator, (text: string, value: string) => boolean> = {
  contains: (text, value) => text.includes(value),
  lacks: (text, value) => !text.includes(value),
  is: (text, value) => text === value,
  is_not: (text, value) => text !== value,
  starts_with: (text, value) => text.startsWith(value),
  ends_with: (text, value) => text.endsWith(value),
};

/** The rules that apply, in their order. Case, accents and line breaks make no difference. */
export function matchingRules(rules: RoutingRule[], arrival: Arrival): RoutingRule[] {
  const texts = new Map(conditionFields.map((field) => [field, comparable(arrival[field])]));
  return rules.filter(({ enabled, match, conditions }) => {
    if (!enabled || conditions.length === 0) return enabled;
    return conditions[match === 'all' ? 'every' : 'some'](({ field, operator, value }) =>
      tests[operator](texts.get(field) ?? '', comparable(value)),
    );
  });
}

/** Who follows `lastUid`. The order is fixed, so nobody gets two in a row because another has come or gone. */
export function nextInTurn(uids: string[], lastUid: string = ''): string | undefined {
  const inOrder = uids.toSorted();
  return inOrder.find((uid) => uid > lastUid) ?? inOrder[0];
}

function comparable(text: string): string {
  return fold(text).replace(/\s+/g, ' ').trim();
}
