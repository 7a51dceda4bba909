import { fireEvent, render, screen } from '@testing-library/react-native';

import { Paged } from './Paged';
import { Text } from '../basics/Text';

function renderFifty(props = {}) {
  render(
    <Paged items={Array.from({ length: 50 })} {...props}>
      {(shown) => <Text>{`${shown.length} shown`}</Text>}
    </Paged>,
  );
}

it('adds a page at each tap', () => {
  renderFifty();

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('40 shown')).toBeOnTheScreen();
});

it('runs on to an item that must be seen', () => {
  renderFifty({ reachesIndex: 32 });

  expect(screen.getByText('33 shown')).toBeOnTheScreen();
});
