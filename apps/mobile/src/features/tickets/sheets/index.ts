export { moveResolutionDraft } from './resolution-draft';
export { ResolutionSheet } from './resolution-sheet';
export { SnoozeSheet } from './snooze-sheet';
