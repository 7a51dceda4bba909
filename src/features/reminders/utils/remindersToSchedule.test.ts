import { remindersToSchedule } from './remindersToSchedule';

/** Takes each document's reminder days in January 2027, and gives such as "visa 20" or "note 13". */
function schedule(daysByDocument: Record<string, number[]>, limit: number) {
  const deadlines = Object.entries(daysByDocument).map(([documentId, days]) => ({
    documentId,
    date: '2027-01-31',
    offsetsDays: days.map((day) => 31 - day),
  }));
  return remindersToSchedule(deadlines, '2027-01-08', limit).map(
    ({ documentId, day }) => `${documentId ?? 'note'} ${Number(day.slice(-2))}`,
  );
}

it('leaves out what is past', () => {
  expect(schedule({ visa: [7, 8] }, 64)).toEqual(['visa 8']);
});

it('adds no note when the reminders fit exactly', () => {
  expect(schedule({ visa: [10, 11] }, 2)).toEqual(['visa 10', 'visa 11']);
});

it('gives every document its next reminder before any gets a second', () => {
  const [, ...chosen] = schedule({ visa: [10, 11, 12], passport: [30] }, 3);

  expect(chosen).toEqual(['visa 10', 'passport 30']);
});

it('fills the slots that are left by date', () => {
  const [, ...chosen] = schedule({ visa: [10, 13, 14], passport: [11, 12] }, 4);

  expect(chosen).toEqual(['visa 10', 'passport 11', 'passport 12']);
});

it('takes the soonest when there are more documents than slots', () => {
  const [, ...chosen] = schedule({ licence: [13], visa: [10], passport: [11], permit: [12] }, 3);

  expect(chosen).toEqual(['visa 10', 'passport 11']);
});

it('sets the note a week before the first reminder left out', () => {
  expect(schedule({ visa: [10, 25, 28] }, 2)).toEqual(['note 18', 'visa 10']);
});

it('sets the note a day before when less than a week is left', () => {
  expect(schedule({ visa: [10, 12, 28] }, 2)).toEqual(['note 11', 'visa 10']);
});

it('sets the note on the day itself when less than a day is left', () => {
  expect(schedule({ visa: [8], passport: [8], permit: [8] }, 2)).toEqual(['note 8', 'visa 8']);
});
