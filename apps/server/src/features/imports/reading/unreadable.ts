import { importLimits, importRefusals } from '@desk/core/model/import';
import { Refusal } from '@desk/core/model/refusal';

export function unreadable(message: string): Refusal {
  return new Refusal(importRefusals.unreadable, { message });
}

export function tooLong(what: string): Refusal {
  return unreadable(`${what} has more than ${importLimits.record.toLocaleString('en')} characters`);
}
