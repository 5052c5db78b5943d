import { render, screen } from '@testing-library/react-native';
import { Picture } from '../Picture';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

const uri = 'https://media.invalid/villa.jpg';

test('a labelled picture is read out', () => {
  render(<Picture uri={uri} fit="contain" label="Villa" />);

  expect(screen.getByRole('img', { name: 'Villa' })).toBeVisible();
  expect(screen.UNSAFE_getByType('FastImage').props).toMatchObject({
    source: { uri },
    resizeMode: 'contain',
  });
});

test('one without a label is decoration', () => {
  render(<Picture uri={uri} />);

  expect(screen.queryByRole('img')).toBeNull();
});
