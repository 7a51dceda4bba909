import type { SheetText } from '../reader/types';
import { strings } from '../strings';

/** With the app lock on, iOS's sheet has only the privacy cover behind it, so it says everything. */
export const SHEET_TEXT: SheetText = {
  progress({ stage, fraction }) {
    if (stage === 'searching') return strings.sheet.searching;
    if (stage === 'reconnecting' || stage === 'done') return strings.stages[stage];
    // In tens, since each new message is one more call to the system in the middle of the read.
    return strings.sheet.reading(strings.stages[stage], Math.floor(fraction * 10) * 10);
  },
  failure: (failure) => strings.failures[failure].title,
};
