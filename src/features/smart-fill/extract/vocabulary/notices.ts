import { phraseFinder } from '../text/phrases';

// With more slips, the surname Monasterio would be a ministry.
const LETTERS_PER_SLIP = 10;

/** Words of an authority's name or a printed notice, whose lines are no holder's name. */
export const findNotices = phraseFinder(
  () => [
    {
      notice: `government, ministry, department, federal, identification, organ, donor, veteran,
      ministère, ministerio, ministero, instituto, registro, tribunal`,
    },
  ],
  LETTERS_PER_SLIP,
);
