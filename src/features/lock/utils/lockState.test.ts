import { isLockedAt, OPEN, unlocked, withPresence } from './lockState';

const second = (count: number) => count * 1000;
const left = withPresence(OPEN, 'background', second(0));

it('stays open after 59 seconds in the background', () => {
  expect(withPresence(left, 'active', second(59)).lockedAt).toBeNull();
});

it('locks after 60 seconds in the background', () => {
  expect(withPresence(left, 'active', second(60)).lockedAt).toEqual(second(60));
});

it('does not add two short absences together', () => {
  const back = withPresence(left, 'active', second(40));
  const leftAgain = withPresence(back, 'background', second(41));

  expect(withPresence(leftAgain, 'active', second(81)).lockedAt).toBeNull();
});

it('does not count five minutes under a system sheet', () => {
  const underSheet = withPresence(OPEN, 'inactive', second(0));

  expect(withPresence(underSheet, 'active', second(300)).lockedAt).toBeNull();
});

it('keeps counting through a glance from the app switcher', () => {
  const glanced = withPresence(left, 'inactive', second(50));
  const leftAgain = withPresence(glanced, 'background', second(51));

  expect(withPresence(leftAgain, 'active', second(70)).lockedAt).toEqual(second(70));
});

it('stays locked through a short absence', () => {
  const leftLocked = { ...left, lockedAt: second(-5) };

  expect(withPresence(leftLocked, 'active', second(1)).lockedAt).toEqual(second(-5));
});

it('is locked for a link that arrives ahead of the return to the app', () => {
  expect(isLockedAt(left, second(90))).toBe(true);
});

it('stays open after a slow biometric prompt that kept the app in the background', () => {
  const recognised = unlocked(left, second(90));

  expect(withPresence(recognised, 'active', second(91)).lockedAt).toBeNull();
});

it('locks again a minute after an unlock that landed in the background', () => {
  const recognised = unlocked(left, second(1));

  expect(withPresence(recognised, 'active', second(61)).lockedAt).toEqual(second(61));
});
