import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from '../../domain/listing/category';
import type { Shelf } from '../../domain/listing/listing';
import type { SearchParams } from '../../domain/search/params';
import type { Search } from '../../domain/search/search';
import type { ReportTarget } from '../../domain/trust/report';

export type TabRoutes = {
  Home: undefined;
  Saved: undefined;
  Chats: undefined;
  More: undefined;
};

type ById = { id: string };

type PlainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: { category: Category; text?: string };
  /** A search's own params, plus `q` for typed text, `sort`, and `filters` to open the sheet. */
  Results: SearchParams;
  Listing: ById;
  Photos: { urls: string[]; index: number };
  Seller: ById;
  WriteReview: ById;
  Report: ReportTarget;
  Post: { draftId?: string } | undefined;
  MyListings: { shelf?: Shelf } | undefined;
  Boost: ById;
  Wallet: undefined;
  TopUp: { amountAED?: number } | undefined;
  Chat: ById;
  Inbox: undefined;
  Requests: { tab?: 'browse' | 'mine' } | undefined;
  Request: ById;
  RequestForm: { id?: string; search?: string } | undefined;
  FittingRequests: ById;
  VerifyIdentity: undefined;
  Settings: undefined;
  Account: undefined;
  ChangeContact: { kind: 'phone' | 'email' };
  DeleteAccount: undefined;
  Blocked: undefined;
  Legal: { page: 'terms' | 'privacy' };
  Moderation: undefined;
};

export type Destination = {
  [Name in keyof PlainRoutes]: [Name, PlainRoutes[Name]];
}[keyof PlainRoutes];

/** Something that takes an account. As plain data, it outlasts sign-in and a restart. */
export type Intent =
  | { type: 'open'; to: Destination }
  | { type: 'save' | 'unsave' | 'chat'; listingId: string }
  | { type: 'call' | 'whatsapp'; listingId: string; title: string }
  | { type: 'saveSearch'; search: Search }
  | { type: 'block' | 'unblock'; userId: string };

export type Routes = PlainRoutes & {
  SignIn: { intent?: Intent; name?: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
