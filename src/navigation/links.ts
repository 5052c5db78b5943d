import type { LinkingOptions } from '@react-navigation/native';
import { SHELVES } from '../../domain/listing/listing';
import type { Routes } from './routes';

/** The one table of links. A link only ever opens a screen; it never acts. */
export const linksFor = (linkOrigin: string): LinkingOptions<Routes> => ({
  prefixes: ['baraha://', linkOrigin],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: '', Saved: 'saved', Chats: 'chats', More: 'more' },
      },
      Results: 'search',
      Listing: 'listing/:id',
      Seller: 'seller/:id',
      Requests: 'requests',
      Request: 'request/:id',
      Chat: 'chat/:id',
      Inbox: 'inbox',
      Post: 'post',
      MyListings: {
        path: 'my-listings',
        parse: { shelf: text => SHELVES.find(shelf => shelf === text) },
      },
      Boost: 'boost/:id',
      Wallet: 'wallet',
      VerifyIdentity: 'verify',
      Settings: 'settings',
      Account: 'account',
      DeleteAccount: 'delete-account',
      Legal: 'legal/:page(terms|privacy)',
      Moderation: 'moderation',
    },
  },
});

export const listingLink = (linkOrigin: string, id: string): string =>
  `${linkOrigin}/listing/${encodeURIComponent(id)}`;
