/** As on a Schengen stamp: an arrow into or out of a frame. */
export const DIRECTION_ICONS = {
  entry: 'M10 8V5h10v14H10v-3M3 12h12M12 9l3 3-3 3',
  exit: 'M10 8V5h10v14H10v-3M15 12H3M6 9l-3 3 3 3',
};
