import { knownPeople } from './knownPeople';

const BORN = '1990-04-23';

/** "Given names/Surname" */
function person(name, birthDate: string | null = BORN) {
  const [givenNames, surname] = name.split('/');
  return { givenNames, surname, birthDate };
}

function held(holderId, name, birthDate: string | null = BORN) {
  return { ...person(name, birthDate), holderId, profileId: 'family' };
}

describe('with the same birth date', () => {
  it.each([
    ['JUERGEN/MUELLER', 'Jürgen/Müller'],
    ['JUERGEN/MUELLER', 'Jurgen/Muller'],
    ['SOEREN/AABERG', 'Søren/Åberg'],
    ['LUKASZ/NOWAK', 'Łukasz/Nowak'],
    ['ANNE MARIE/O BRIEN', 'Anne-Marie/O’Brien'],
    ['MINJUN/KIM', 'Min Jun/Kim'],
    ['ANNA KATHARINA E/BERG', 'Anna Katharina Elisabeth/Berg'],
    ['Anna/Berg', 'Anna Katharina/Berg'],
    ['Anna/Berg', 'Anna/Hartley'],
    ['ALEXAN/PAPADOPOULOS KAZANTZIS', 'Alexandros/Papadopoulos Kazantzis'],
    ['/RAMAN', 'Priya/Raman'],
    ['/PRIYA RAMAN', 'Priya/Raman'],
    ['PRIYA RAMAN/', 'Priya/Raman'],
  ])('%s and %s are one person', (one, other) => {
    expect(knownPeople([held('a', one)]).suggestHolder(person(other))).toBe('a');
    expect(knownPeople([held('a', other)]).suggestHolder(person(one))).toBe('a');
  });

  it.each([
    ['Leo/Hale', 'Mia/Hale'],
    ['Paul/Hale', 'Paula/Hale'],
    ['DANIEL/FERNANDEZ DE CORDOBA GARCIA', 'DANIELA/FERNANDEZ DE CORDOBA GARCIA'],
    ['Michael/Levi', 'Michal/Levi'],
    ['Maria Clara/Silva', 'Maria Luisa/Silva'],
    ['Jean-Paul/Roy', 'Jean-Pierre/Roy'],
    ['Иван/Петров', 'Олег/Петров'],
  ])('%s and %s are twins', (one, other) => {
    expect(knownPeople([held('a', one)]).suggestHolder(person(other))).toBeNull();
  });

  it('a document with only the first name does not join twins who share it', () => {
    const people = knownPeople([held('clara', 'Maria/Silva'), held('clara', 'Maria Clara/Silva')]);

    expect(people.suggestHolder(person('Maria Luisa/Silva'))).toBeNull();
  });
});

describe('a blank birth date', () => {
  it('matches by name', () => {
    const people = knownPeople([held('john', 'JOHN/MILLER'), held('mary', 'MARY/MILLER')]);

    expect(people.suggestHolder(person('John/Miller', null))).toBe('john');
  });

  it('does not take in a partner', () => {
    const people = knownPeople([held('john', 'John/Miller', null)]);

    expect(people.suggestHolder(person('Maria/Miller'))).toBeNull();
  });

  it.each(['Maria/Lopez', 'Maria/Martinez'])('does not take Maria Martin for %s', (name) => {
    const people = knownPeople([held('maria', 'Maria/Martin', null)]);

    expect(people.suggestHolder(person(name))).toBeNull();
  });

  it('lets a second surname be left out', () => {
    const people = knownPeople([held('maria', 'Maria/Martin', null)]);

    expect(people.suggestHolder(person('Maria/Martín López'))).toBe('maria');
  });

  it('does not choose between a father and son of one name', () => {
    const people = knownPeople([
      held('father', 'John/Miller'),
      held('son', 'John/Miller', '2015-01-01'),
    ]);

    expect(people.suggestHolder(person('John/Miller', null))).toBeNull();
  });
});

describe('a birth date that is one digit off', () => {
  const people = knownPeople([held('anna', 'Anna/Berg'), held('tom', 'Tom/Berg', '1988-02-02')]);
  const slip = person('Anna/Berg', '1990-04-28');

  it('suggests someone new', () => {
    expect(people.suggestHolder(slip)).toBeNull();
  });

  it('is a near miss', () => {
    expect(people.nearMisses(slip)).toEqual(['anna']);
  });
});

it('keeps to one profile when asked', () => {
  const people = knownPeople([held('anna', 'Anna/Berg')]);

  expect(people.suggestHolder(person('Anna/Berg'), 'another')).toBeNull();
});
