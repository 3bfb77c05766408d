import { emailKey } from '@desk/core/model/fields';
import { ownerKey, type Place } from '../records';
import type { Run } from '../run';
import { teamOf, type Team } from './team';

interface Party extends Place {
  address: string;
  mails: number;
  /** The conversations that began with a mail to it. */
  asked: number;
}

/**
 * Many programs save a mailbox without saying whose it is. Its own address is then the one that is on
 * most of the mails which name nobody of the team, and to which most conversations were first written.
 */
export async function findMailboxOwner(run: Run): Promise<void> {
  const { parties, mails } = await partiesOutside(run, await teamOf(run, run.read()));
  const [first, second] = parties
    .filter((party) => party.mails > mails / 2)
    .sort((one, other) => other.asked - one.asked);
  // Where the team is on most mails, the rest are side talk.
  if (!parties[0] || mails <= run.shelves.mails.size() / 2) return;
  const owner = first?.asked === second?.asked ? undefined : first;
  if (owner) run.isFirst(ownerKey(owner.address));
  const { file, record } = owner ?? parties[0];
  const reason = owner
    ? `${owner.address} is taken for the mailbox's own address, and its mail for the team's`
    : "Nothing tells which address is the team's, so all mail counts as a customer's. Add that address as a member first";
  run.remark({ kind: 'messages', file, record, reason });
}

async function partiesOutside(run: Run, team: Team): Promise<{ parties: Party[]; mails: number }> {
  const parties = new Map<string, Party>();
  let mails = 0;
  for (const { values } of run.shelves.mails.groups()) {
    for (const { file, record, arrival, isSent } of values) {
      if (isSent || 'problem' in arrival.mail || arrival.mail.facts.kind !== 'message') continue;
      const { from, to, cc, references } = arrival.mail.facts;
      const named = [from?.address ?? [], to, cc].flat().map(emailKey);
      if (named.some(team.has)) continue;
      mails++;
      for (const address of new Set(named)) {
        const party = parties.get(address) ?? { file, record, address, mails: 0, asked: 0 };
        party.mails++;
        if (references.length === 0 && address === emailKey(to[0] ?? '')) party.asked++;
        parties.set(address, party);
      }
    }
    await run.breathe();
  }
  return { parties: [...parties.values()], mails };
}
