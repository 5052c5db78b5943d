import { render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import { Picture } from '../Picture';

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

describe('a confidential picture', () => {
  afterEach(() => jest.restoreAllMocks());

  test('never reaches FastImage on iOS', () => {
    render(<Picture uri={uri} confidential />);

    expect(screen.UNSAFE_queryByType('FastImage')).toBeNull();
    expect(screen.UNSAFE_getByType(Image).props.source.cache).toBe('reload');
  });

  test('turns FastImage’s disk cache off on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<Picture uri={uri} confidential />);

    expect(screen.UNSAFE_getByType('FastImage').props.source.cache).toBe('web');
  });
});
