import { emailKey } from '@desk/core/model/fields';
import { judgeContact, type FitContact, type GivenContact } from '@desk/core/rules/imported-contact';
import type { Place } from '../records';
import type { Run } from '../run';

/** Returns the contact, unless it is refused. */
export function stageContact(
  run: Run,
  place: Place,
  given: GivenContact & { organizationId?: string },
): FitContact | undefined {
  const verdict = judgeContact(given);
  const about = { kind: 'contacts' as const, ...place };
  if ('problem' in verdict) return void run.skip({ ...about, reason: verdict.problem });
  const { contact, remarks } = verdict;
  for (const reason of remarks) run.remark({ ...about, reason });
  const key = emailKey(contact.email);
  const earlier = run.shelves.contacts.first(key);
  if (earlier) {
    const where = earlier.file === place.file ? earlier.record : `${earlier.record} of ${earlier.file}`;
    run.duplicate({ ...about, reason: `${contact.email} is also in ${where}, and the two are merged` });
  }
  run.shelves.contacts.add(key, { organizationId: given.organizationId, ...place, ...contact });
  return contact;
}
