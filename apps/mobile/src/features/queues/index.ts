import type { AppFeature } from '../../extend/feature';
import { ReadMarker } from './read-marker';
import { TagsChip } from './tags-chip';

export { useViewLinks } from './view-links';

/** What the queues add to other screens. The list itself is in the tickets feature. */
export const queues: AppFeature = {
  fills: { ticketChip: TagsChip, ticketFooter: ReadMarker },
};
