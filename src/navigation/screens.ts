import type { ComponentType } from 'react';
import type { Routes, TabRoutes } from './routes';

/** A screen's code runs when it is first opened, not when the app starts. */
type Lazy = () => ComponentType;

export const TAB_SCREENS: Record<keyof TabRoutes, Lazy> = {
  Home: () => require('../screens/HomeScreen').HomeScreen,
  Saved: () => require('../screens/SavedScreen').SavedScreen,
  Chats: () => require('../screens/ChatsScreen').ChatsScreen,
  More: () => require('../screens/MoreScreen').MoreScreen,
};

export const STACK_SCREENS: Record<Exclude<keyof Routes, 'Tabs'>, Lazy> = {
  Search: () => require('../screens/SearchScreen').SearchScreen,
  Results: () => require('../screens/ResultsScreen').ResultsScreen,
  Listing: () => require('../screens/ListingScreen').ListingScreen,
  Photos: () => require('../screens/PhotosScreen').PhotosScreen,
  Seller: () => require('../screens/SellerScreen').SellerScreen,
  WriteReview: () => require('../screens/WriteReviewScreen').WriteReviewScreen,
  Report: () => require('../screens/ReportScreen').ReportScreen,
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  Post: () => require('../screens/PostScreen').PostScreen,
  MyListings: () => require('../screens/MyListingsScreen').MyListingsScreen,
  Boost: () => require('../screens/BoostScreen').BoostScreen,
  Wallet: () => require('../screens/WalletScreen').WalletScreen,
  TopUp: () => require('../screens/TopUpScreen').TopUpScreen,
  Chat: () => require('../screens/ChatScreen').ChatScreen,
  Inbox: () => require('../screens/InboxScreen').InboxScreen,
  Requests: () => require('../screens/RequestsScreen').RequestsScreen,
  Request: () => require('../screens/RequestScreen').RequestScreen,
  RequestForm: () => require('../screens/RequestFormScreen').RequestFormScreen,
  FittingRequests: () =>
    require('../screens/FittingRequestsScreen').FittingRequestsScreen,
  VerifyIdentity: () =>
    require('../screens/VerifyIdentityScreen').VerifyIdentityScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  Account: () => require('../screens/AccountScreen').AccountScreen,
  ChangeContact: () =>
    require('../screens/ChangeContactScreen').ChangeContactScreen,
  DeleteAccount: () =>
    require('../screens/DeleteAccountScreen').DeleteAccountScreen,
  Blocked: () => require('../screens/BlockedScreen').BlockedScreen,
  Legal: () => require('../screens/LegalScreen').LegalScreen,
  Moderation: () => require('../screens/ModerationScreen').ModerationScreen,
};
