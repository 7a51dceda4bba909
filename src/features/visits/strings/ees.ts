import { EES_FULL_DATE, EES_START_DATE } from '@/lib/countries';
import { formatDate, type IsoDate } from '@/lib/dates';

const START = formatDate(EES_START_DATE);
const FULL = formatDate(EES_FULL_DATE);

export const eesStrings = {
  section: 'Entry/Exit System',
  date: 'First EES registration',
  dateHint: 'The day a border first registered this person, on any passport or visa.',
  tooEarly: `EES began on ${START}. Pick that day or a later one.`,
  inFuture: 'This day is still to come. Add the date once you have been registered.',
  earlierCrossing: (date: IsoDate): string =>
    `Check this date: the crossing on ${formatDate(date)} should already be on record.`,
  suggestion: (date: IsoDate): string =>
    `The first logged crossing since EES began was on ${formatDate(date)}. Was that the day?`,
  useSuggestion: (date: IsoDate): string => `Use ${formatDate(date)}`,
  seal: { top: 'EES', bottom: 'Registered' },

  keptUntil: 'File kept until about',
  keptUntilReasons: {
    exit: 'Three years and a day from the last exit',
    noExit: 'With no exit, five years from the end of the allowed stay',
  },
  notes: {
    citizen:
      'Probably exempt: EES does not register EU, EEA or Swiss nationals, or those of Europe’s microstates.',
    resident:
      'Probably exempt: EES does not register holders of a Schengen residence permit or long-stay visa.',
    newPassport:
      'A passport was issued since the last crossing. It joins the same EES file at the next one, and the days used carry over.',
    turnedTwelve:
      'Turned 12 since the last crossing, so fingerprints may be taken at the next one.',
  },

  crossings: 'Crossings',
  crossingsSubtitle: 'To check against the official record',
  directions: { entry: 'Entry', exit: 'Exit' },
  records: {
    before: 'Before EES',
    phaseIn: 'EES phase-in',
    recorded: 'Should be on record',
    exempt: 'Exempt from EES',
  },
  share: 'Share as text',
  sharedTitle: (name: string): string => `Schengen border crossings of ${name}`,
  sharedSource: 'From the traveller’s own log, not from EES.',

  whatIs: 'What is EES?',
  about: [
    {
      title: 'A record in place of stamps',
      text: `The Schengen countries log the entries and exits of non-EU visitors on short stays. From ${START} some crossings were recorded, and from ${FULL} all of them.`,
    },
    {
      title: 'The date is your own note',
      text: 'Stampfold cannot read EES. The date does not start or reset the 180 days, needs no renewing and gives no right to enter.',
    },
    {
      title: 'One file a person',
      text: 'A new passport joins the same file. Children under 12 are registered without fingerprints.',
    },
    {
      title: 'You can check it',
      text: 'Anyone may ask a Schengen country’s border authority to show or correct their record.',
    },
    {
      title: 'Other rules can apply',
      text: 'With a residence permit or long-stay visa, 90/180 still holds in the other Schengen countries. Some bilateral agreements allow more. Stampfold counts neither.',
    },
  ],
};
