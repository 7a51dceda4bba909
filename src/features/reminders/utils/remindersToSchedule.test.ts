import { remindersToSchedule } from './remindersToSchedule';

const NOW = new Date(2027, 0, 7, 12);
const NOTE = 'open-the-app';

/** Each name, such as "visa 20", is a document and a day of January 2027. */
function schedule(names: string[], limit: number, now = NOW) {
  const reminders = names.map((id) => {
    const [documentId, day] = id.split(' ');
    const at = new Date(2027, 0, Number(day), 9);
    return { id, documentId, planId: null, at, link: '', words: jest.fn() };
  });
  return remindersToSchedule(reminders, now, limit);
}

it('leaves out what is past', () => {
  expect(schedule(['visa 7', 'visa 8'], 64)).toMatchObject([{ id: 'visa 8' }]);
});

it('adds no note when the reminders fit exactly', () => {
  expect(schedule(['visa 10', 'visa 11'], 2)).toMatchObject([{ id: 'visa 10' }, { id: 'visa 11' }]);
});

it('gives every document its next reminder before any gets a second', () => {
  const chosen = schedule(['visa 10', 'visa 11', 'visa 12', 'passport 30'], 3);

  expect(chosen.map(({ id }) => id)).toEqual([NOTE, 'visa 10', 'passport 30']);
});

it('fills the slots that are left by date', () => {
  const chosen = schedule(['visa 10', 'passport 11', 'passport 12', 'visa 13', 'visa 14'], 4);

  expect(chosen.map(({ id }) => id)).toEqual([NOTE, 'visa 10', 'passport 11', 'passport 12']);
});

it('takes the soonest when there are more documents than slots', () => {
  const chosen = schedule(['visa 10', 'passport 11', 'permit 12', 'licence 13'], 3);

  expect(chosen.map(({ id }) => id)).toEqual([NOTE, 'visa 10', 'passport 11']);
});

it('sets the note a week before the first reminder left out', () => {
  const [note] = schedule(['visa 10', 'visa 25', 'visa 28'], 2);

  expect(note).toMatchObject({ id: NOTE, at: new Date(2027, 0, 18, 9) });
});

it('sets the note a day before when less than a week is left', () => {
  const [note] = schedule(['visa 10', 'visa 12', 'visa 28'], 2);

  expect(note).toMatchObject({ id: NOTE, at: new Date(2027, 0, 11, 9) });
});

it('sets the note a minute before when less than a day is left', () => {
  const [note] = schedule(['visa 8', 'passport 8', 'permit 8'], 2);

  expect(note).toMatchObject({ id: NOTE, at: new Date(2027, 0, 8, 8, 59) });
});

it('sets the note for the next one left out when the first is seconds away', () => {
  const [note] = schedule(['visa 8', 'permit 8', 'visa 25'], 2, new Date(2027, 0, 8, 8, 59, 30));

  expect(note).toMatchObject({ id: NOTE, at: new Date(2027, 0, 18, 9) });
});
