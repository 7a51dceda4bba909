import type { CatchUpStep } from '../catchUpStep';

// The app that was handed an export may still be reading it when the share sheet closes.
const EXPORT_LIFE_MS = 10 * 60_000;

/** Removes old exports on each return, as the next launch may be weeks away. */
export const sweepExportsStep: CatchUpStep = {
  async run({ files, tempFiles }, trigger) {
    if (trigger !== 'foreground') return;
    await files.inTurn(() => tempFiles.removeOlderThan(EXPORT_LIFE_MS));
  },
};
