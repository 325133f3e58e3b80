import { render } from '@testing-library/react-native';
import { Switch, TextInput } from 'react-native';

import Button from '../../src/components/Button';
import IconButton from '../../src/components/IconButton';
import { listUnnamedControls } from '../support/accessibility';

describe('the accessible-name check', () => {
  it.each([
    ['an icon button', () => <IconButton icon="add" onPress={jest.fn()} />],
    ['a text input', () => <TextInput />],
    ['a switch', () => <Switch />],
  ])('reports %s with no label', (_, Control) => {
    render(<Control />);

    expect(listUnnamedControls()).toHaveLength(1);
  });

  it('accepts a labelled button', () => {
    render(<Button label="Save" onPress={jest.fn()} />);

    expect(listUnnamedControls()).toEqual([]);
  });
});
