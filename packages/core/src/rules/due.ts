import { hour } from '../model/time';

/** A ticket is due soon from this long before its due date. */
export const dueSoonMs = 4 * hour;
