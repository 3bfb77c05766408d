/**
 * A browser keeps covered screens and other tabs in the page, where the keyboard would still reach them.
 * Unlike `display: none`, this keeps their layout, so coming back to one costs next to nothing.
 */
export const covered = { contentVisibility: 'hidden' };

/** The navigator switches pointer events above each screen, and every element in it would inherit that and be styled anew. */
export const coverable = { flex: 1, pointerEvents: 'auto' };

/** Under any other kind of screen, the navigator sets `display: none`. */
export const stacking = { presentation: 'transparentModal' };
