import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Text } from './basics/Text';
import { TextField } from './fields/TextField';
import { PrivateImage } from './images/PrivateImage';
import { Overlay } from './overlays/Overlay';
import { OverlayHost } from './overlays/OverlayHost';
import { Sheet } from './overlays/Sheet';
import { SwitchRow } from './rows/SwitchRow';

it('keeps no copy of an image in a cache', () => {
  render(<PrivateImage base64="AAAA" label="Passport" />);

  expect(screen.getByLabelText('Passport')).toHaveProp('cachePolicy', 'none');
});

describe('a screen reader', () => {
  const { announceForAccessibility } = AccessibilityInfo;

  it('can reach an image', () => {
    render(<PrivateImage base64="AAAA" label="Passport" />);

    expect(screen.getByLabelText('Passport')).toHaveProp('accessible', true);
  });

  it('gets a switch’s name by the prop that the native switch reads', () => {
    render(<SwitchRow title="App lock" value onChange={jest.fn()} />);

    expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'App lock');
  });

  it('hears a field’s error', () => {
    render(<TextField label="Surname" value="" onChange={jest.fn()} error="Enter a name" />);

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Surname: Enter a name');
  });

  it('hears that a sheet has opened', () => {
    render(<Sheet title="Discard changes?" onClose={jest.fn()} />, { wrapper: OverlayHost });

    expect(announceForAccessibility).toHaveBeenLastCalledWith('Discard changes?');
  });

  it('closes any overlay with the escape gesture', () => {
    const close = jest.fn();
    render(
      <Overlay onClose={close}>
        <Text>Photo</Text>
      </Overlay>,
      { wrapper: OverlayHost },
    );

    fireEvent(screen.getByText('Photo'), 'accessibilityEscape');

    expect(close).toHaveBeenCalledTimes(1);
  });
});
