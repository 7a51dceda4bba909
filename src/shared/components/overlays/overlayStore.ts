import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OpenOverlay {
  id: string;
  content: ReactNode;
  close(): void;
}

/** What lies over the screens, bottom first. */
export const useOverlays = create<{ overlays: OpenOverlay[] }>(() => ({ overlays: [] }));

export function putOverlay(overlay: OpenOverlay): void {
  useOverlays.setState(({ overlays }) => ({
    overlays: overlays.some(({ id }) => id === overlay.id)
      ? overlays.map((open) => (open.id === overlay.id ? overlay : open))
      : [...overlays, overlay],
  }));
}

export function removeOverlay(id: string): void {
  useOverlays.setState(({ overlays }) => ({ overlays: overlays.filter((open) => open.id !== id) }));
}
