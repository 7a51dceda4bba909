import { holderName } from './holderNames';

it.each([
  [{ givenNames: 'ANNE-MARIE', surname: "O'NEIL" }, "Anne-Marie O'Neil"],
  [{ givenNames: 'Piet', surname: 'van der Berg' }, 'Piet van der Berg'],
  [{ givenNames: '', surname: 'SUKARNI' }, 'Sukarni'],
])('shows %j as "%s"', (holder, name) => {
  expect(holderName(holder)).toBe(name);
});
