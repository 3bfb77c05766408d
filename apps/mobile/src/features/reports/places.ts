import type { Place } from '../../navigation/place';

/** `range` names a preset, which moves on with the days. `from` and `to` stand in its place for fixed dates. */
export type ReportParams = Partial<Record<'range' | 'from' | 'to' | 'interval' | 'agent', string>>;

export const reportsPlace: Place<ReportParams> = { name: 'Reports', path: 'reports', isSection: true };
