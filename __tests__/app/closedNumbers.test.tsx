import { screen } from '@testing-library/react-native';
import { mobile, plate, published } from '../../domain/__tests__/samples';
import { MARKET_SETTINGS_ID } from '../../domain/data/documents';
import { indexedCardOf } from '../../domain/search/index/card';
import { app, open, server } from './support/phone';

test.each([
  [false, '2 numbers'],
  [true, '1 number'],
])(
  'with mobile numbers closed: %s, a search finds %s',
  async (phoneNumbersClosed, tally) => {
    server.documents = {
      ...server.documents,
      settings: [{ id: MARKET_SETTINGS_ID, phoneNumbersClosed }],
      listingCards: [
        plate({ id: 'plate' }),
        { ...mobile('0507777777'), id: 'mobile' },
      ].map(advert => indexedCardOf(published(advert).listing)),
    };
    await open(app(), 'Results', { category: 'number' });

    expect(screen.getByText(tally)).toBeVisible();
  },
);
