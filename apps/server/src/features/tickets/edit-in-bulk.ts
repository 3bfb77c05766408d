import { isRefusal } from '@desk/core/model/refusal';
import type { BulkEdit, BulkResult } from '@desk/core/model/ticket';
import type { MemberCall } from '../../http/route';
import { editTicket } from './edit-ticket';

// Each ticket is a write of its own, so that it fails alone. A batch shares its sync to disk, and is
// small enough to let colleagues' writes in between.
const ticketsAtOnce = 50;

export async function editInBulk(
  write: MemberCall['write'],
  { tickets, changes }: BulkEdit,
): Promise<BulkResult[]> {
  async function editOne({ id, ...seen }: BulkEdit['tickets'][number]): Promise<BulkResult> {
    try {
      return {
        id,
        ok: true,
        status: 200,
        ticket: await write((it) => editTicket(it, id, { ...changes, ...seen })),
      };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return { id, ok: false, status: error.status, code: error.body.code, message: error.message };
    }
  }
  const results: BulkResult[] = [];
  for (let start = 0; start < tickets.length; start += ticketsAtOnce)
    results.push(...(await Promise.all(tickets.slice(start, start + ticketsAtOnce).map(editOne))));
  return results;
}
