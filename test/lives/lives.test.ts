import { play } from './play';
import lives from '../cases/lives.json';

it.each(lives)('$id: $why', async ({ expect: { people, ...expected }, ...life }) => {
  const answers = await play(life);

  if (people) expect(answers.people).toEqual(people);
  for (const [question, byKey] of Object.entries(expected)) {
    for (const [key, value] of Object.entries(byKey)) {
      expect(value?.oneOf ?? [value]).toContainEqual(answers[question][key]);
    }
  }
});
