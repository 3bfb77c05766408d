import type { Email } from 'postal-mime';
import { headerOf } from './headers';

// A person's mail often reaches the desk through a program, which leaves its own marks on it.

const formSender =
  /^((no|do[-_.]?not)[-_.]?reply|mailer|wordpress|www(-data)?|web(site|form|server)|(contact-?)?forms?|form-submission)[@+]/i;

/** Exchange marks all that an inbox rule redirects as generated, and names the mailbox that has the rule. */
export function isRedirected(email: Email): boolean {
  const ruleOwners = email.headers.filter(({ key }) => key === 'x-ms-exchange-inbox-rules-loop');
  const sender = email.from?.address?.toLowerCase();
  return ruleOwners.length > 0 && ruleOwners.every(({ value }) => value.trim().toLowerCase() !== sender);
}

/** Whether From is a group's or a contact form's address, put in the place of the writer's. */
export function isRelayed(email: Email): boolean {
  const { name = '', address = '' } = email.from ?? {};
  const isFromList = email.headers.some(({ key }) => key.startsWith('list-'));
  if (headerOf(email, 'x-original-from')) return true;
  if (isFromList) return / via /.test(name);
  // A company's notices come from such an address too, and name its own inbox for answers.
  const site = address.toLowerCase().split(/[@.]/).slice(-2).join('.');
  return formSender.test(address) && !email.replyTo?.[0]?.address?.toLowerCase().endsWith(`@${site}`);
}
