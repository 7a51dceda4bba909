import { toIsoDate } from '@/lib/dates';

import type { GreyImage } from '../images';
import { readCard } from './readCard';

process.on('message', async (photos: GreyImage[]) => {
  process.send?.(await readCard(photos, toIsoDate(new Date())));
});

// Tesseract's threads would keep this process alive after the server has gone.
process.on('disconnect', () => process.exit());
