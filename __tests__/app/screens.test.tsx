import { onlineManager } from '@tanstack/react-query';
import { bodyFrom, car, flat, plate } from '../../domain/__tests__/samples';
import { DRAFT_STEPS, draftToEdit } from '../../domain/listing/draft';
import { STACK_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { draftsStore } from '../../src/services/storage/stores';
import { createWording, DIRECTIONS } from '../../src/utils/wording';
import { PATROLS } from './support/documents';
import {
  app,
  drawnStrings,
  measurePagers,
  open,
  press,
  server,
} from './support/phone';

const draft = (id, input, step) => ({
  ...draftToEdit(id, bodyFrom(input)),
  listingId: null,
  step,
  touched: true,
});

const DRAFTS = [
  ...DRAFT_STEPS.map(step =>
    draft(step, car({ mediaIds: ['a', 'video'] }), step),
  ),
  draft('flat', flat(), 'details'),
  draft('plate', plate(), 'media'),
];

// A screen, its params, what to press there, and last what must show: a key or plain text.
const VISITS = [
  ['Home', {}, 'home.featured'],
  ['Home', {}, 'fields.categories.number', 'رقم مميز للبيع'],
  ['Saved', {}, 'listing.status.sold'],
  ['Saved', {}, 'saved.tabs.searches', 'saved.alerts'],
  ['Chats', {}, 'خالد المنصوري'],
  ['More', {}, 'Mariam'],
  ['Search', { category: 'car', text: 'patr' }, 'search.suggestions'],
  ['Results', { category: 'car', make: 'nissan' }, 'guide.figures.typical'],
  ['Results', { category: 'car', year: '1951' }, 'search.noMatches'],
  [
    'Results',
    { category: 'car', year: '1951' },
    'search.filters',
    'fields.labels.warranty',
  ],
  [
    'Results',
    { category: 'property' },
    'search.filters',
    'fields.labels.furnishing',
  ],
  [
    'Results',
    { category: 'number' },
    'search.filters',
    'fields.labels.plateType',
  ],
  [
    'Results',
    { category: 'number' },
    'search.sorts.newest',
    'search.sorts.popular',
  ],
  ['Listing', { id: 'car' }, 'guide.title'],
  ['Listing', { id: 'flat' }, 'common.options', 'trust.report.listing'],
  ['Listing', { id: 'plate' }, 'listing.transfer.plate'],
  ['Listing', { id: 'sold' }, 'listing.status.sold'],
  ['Listing', { id: 'deleted' }, 'common.goneTitle'],
  ['Photos', { urls: ['file:///a', 'file:///b'], index: 1 }, 'listing.photos'],
  ['Seller', { id: 'seller' }, 'trust.tabs.reviews', 'Honest seller'],
  ['WriteReview', { id: 'seller' }, 'trust.postReview', 'problems.required'],
  ['Report', { targetType: 'user', targetId: 'seller' }, 'reasons.scam'],
  ['Post', {}, 'post.drafts'],
  ['Post', { draftId: 'details' }, 'fields.labels.transmission'],
  ['Post', { draftId: 'media' }, 'post.media.addPhotos'],
  ['Post', { draftId: 'location' }, 'post.useLocation'],
  ['Post', { draftId: 'price' }, 'guide.typical'],
  ['Post', { draftId: 'review' }, 'listing.specifications'],
  ['Post', { draftId: 'flat' }, 'fields.labels.bedrooms'],
  ['Post', { draftId: 'plate' }, 'post.media.useDrawn'],
  ['MyListings', {}, 'common.options', 'mine.markSold', 'mine.ask.markSold'],
  ['MyListings', { shelf: 'rejected' }, 'The year is wrong'],
  ['Boost', { id: 'mine' }, 'errors.insufficient-balance'],
  ['Wallet', {}, 'wallet.status.failed', 'wallet.receipt'],
  ['TopUp', {}, 'wallet.payByCard', 'problems.required'],
  ['Chat', { id: 'car_me' }, 'chat.counter', 'chat.counterTitle'],
  ['Inbox', {}, 'inbox.titles.listingRejected'],
  ['Requests', {}, 'مطلوب باترول'],
  ['Requests', { tab: 'mine' }, 'requests.status.live'],
  ['Request', { id: 'theirs' }, 'requests.answer'],
  ['Request', { id: 'own' }, 'requests.answers'],
  ['RequestForm', { search: PATROLS }, 'post.submit', 'problems.required'],
  ['RequestForm', { id: 'own' }, 'requests.understood'],
  ['FittingRequests', { id: 'mine' }, 'requests.answer'],
  ['VerifyIdentity', {}, 'identity.consent'],
  ['Settings', {}, 'account.signOut', 'account.signOutTitle'],
  ['Account', {}, '+971 50 123 4567'],
  [
    'ChangeContact',
    { kind: 'email' },
    'account.sendCode',
    'errors.invalid-target',
  ],
  ['DeleteAccount', {}, 'account.sendCode', 'account.deleteForGood'],
  ['Blocked', {}, 'Cheap Loans'],
  ['Legal', { page: 'privacy' }, 'legal.privacy.sections.rights.title'],
  ['Moderation', {}, 'moderation.revision'],
  ['Moderation', {}, 'moderation.views.requests', 'مطلوب باترول'],
  [
    'Moderation',
    {},
    'moderation.views.identityChecks',
    'moderation.reject',
    'reasons.face-mismatch',
  ],
  ['Moderation', {}, 'moderation.views.reports', 'moderation.reportedBy'],
  ['Moderation', {}, 'moderation.views.history', 'An old advert'],
];

const GUEST_VISITS = [
  ['SignIn', {}, 'account.sendCode'],
  ['Saved', {}, 'account.signInFirst'],
  ['More', {}, 'account.welcome'],
  ['Listing', { id: 'plate' }, 'listing.save', 'account.sendCode'],
];

const named = visits =>
  visits.map(row => [`${row[0]} shows ${row.at(-1)}`, row]);

/** What a missing translation or value leaves behind. */
const UNFINISHED = /undefined|NaN|\[object|\{\{|^[a-z]+(\.[\w-]+)+$/;

test('every screen has a visit', () => {
  const visited = [...VISITS, ...GUEST_VISITS].map(([name]) => name);
  expect(new Set(visited)).toEqual(
    new Set(Object.keys({ ...TAB_SCREENS, ...STACK_SCREENS })),
  );
});

describe.each(['en', 'ar'])('in %s', locale => {
  const { t } = createWording(locale);
  const device = {
    direction: DIRECTIONS[locale],
    mediaStore: {},
    pushGateway: {},
  };

  const expectVisit = async ([name, params, ...steps]) => {
    const route =
      name in TAB_SCREENS ? ['Tabs', { screen: name }] : [name, params];
    await open(app(device), ...route);
    await measurePagers();
    for (const key of steps.slice(0, -1)) {
      // A moderator's tabs end in a count.
      await press(new RegExp(`^${t(key)}( \\(\\d+\\))?$`));
    }

    const strings = drawnStrings();
    expect(strings.map(({ text }) => text)).toContain(t(steps.at(-1)));
    expect(strings.filter(({ parent }) => parent !== 'Text')).toEqual([]);
    expect(strings.filter(({ text }) => UNFINISHED.test(text))).toEqual([]);
  };

  test.each(named(VISITS))('%s', async (_, visit) => {
    await draftsStore('me').update(() => DRAFTS);
    await expectVisit(visit);
  });

  test.each(named(GUEST_VISITS))('to a guest, %s', async (_, visit) => {
    server.userId = null;
    await expectVisit(visit);
  });

  test('offline, Results never reads as "No matches"', async () => {
    onlineManager.setOnline(false);
    await expectVisit(['Results', { category: 'car' }, 'common.offlineTitle']);
  });
});
