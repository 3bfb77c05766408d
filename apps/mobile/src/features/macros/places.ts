import type { Place } from '../../navigation/place';

export const macrosPlace: Place = { name: 'SavedReplies', path: 'saved-replies' };
export const newMacroPlace: Place<{ id?: string }> = { name: 'NewSavedReply', path: 'saved-replies/new' };
export const macroPlace: Place<{ id?: string }> = { name: 'SavedReply', path: 'saved-replies/:id' };
