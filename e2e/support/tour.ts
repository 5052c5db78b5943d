import { LOGINS } from '../../dev/logins';

const { buyer, seller, moderator } = LOGINS;

/**
 * A walk through every screen and sheet, on the demo's accounts, changing nothing.
 * Each stop is a name and the way there from the stop before: a link, or taps.
 */
export const tours = t => {
  const tap = name => phone =>
    phone.tap(typeof name === 'string' ? t(name) : name);
  const tab = key => phone => phone.tab(new RegExp(`^${t(key)}`)).click();
  const starting = key => new RegExp(`^${t(key)}`);
  const next = tap('common.next');
  return [
    {
      name: 'guest',
      stops: [
        ['home', '/'],
        ['home-numbers', tab('fields.categories.number')],
        ['home-property', tab('fields.categories.property')],
        [
          'search',
          tap('search.prompts.property'),
          phone =>
            phone.fill({
              [t('search.title')]: t('fields.options.propertyType.villa'),
            }),
        ],
        ['results', '/search?category=car&make=toyota&year=2020-'],
        ['sort', tap('search.sorts.newest')],
        ['filters', tap('common.close'), tap('search.filters')],
        ['filters-numbers', '/search?category=number&filters=open'],
        ['results-numbers', tap('common.close')],
        ['results-empty', '/search?category=property&priceAED=-100'],
        ['listing', '/listing/advert-1'],
        [
          'listing-guide',
          phone =>
            phone
              .heading(t('guide.similar'))
              .evaluate(title => title.scrollIntoView({ block: 'end' })),
        ],
        ['photos', phone => phone.tap(t('listing.photo', { number: 1 }))],
        ['sign-in', tap('common.back'), tap('listing.save')],
        ['seller', '/seller/seller'],
        ['reviews', tab('trust.tabs.reviews')],
        ['requests', '/requests'],
        ['request', phone => phone.link(/Nissan Patrol GCC/).click()],
        ['terms', '/legal/terms'],
      ],
    },
    {
      name: 'buyer',
      as: buyer,
      stops: [
        ['saved', '/saved'],
        ['saved-searches', tab('saved.tabs.searches')],
        ['chats', '/chats'],
        ['chat', phone => phone.link(/Demo Seller/).click()],
        ['offer', tap('chat.counter')],
        ['menu', tap('common.close'), tap('common.options')],
        ['report', tap('trust.report.user')],
        ['write-review', '/seller/seller', tap('trust.writeReview')],
        ['more', '/more'],
        ['verify', tap(starting('identity.title'))],
        ['settings', tap('common.back'), tap('more.settings')],
        ['blocked', tap('trust.blockedUsers')],
        ['delete-account', tap('common.back'), tap('account.delete')],
        ['account', tap('common.back'), tap('account.title')],
        ['change-contact', tap(starting('account.targets.phone'))],
        [
          'request-form',
          '/requests',
          tap('requests.post'),
          phone => phone.fill({ [t('requests.what')]: t('requests.example') }),
        ],
      ],
    },
    {
      name: 'seller',
      as: seller,
      stops: [
        ['inbox', '/inbox'],
        ['post-category', '/post'],
        ['post-errors', tap(starting('post.categories.property')), next],
        ['own-listing', '/listing/demo-car'],
        ['fitting-requests', tap('common.options'), tap('requests.fitting')],
        ['boost', tap('common.back'), tap('boost.title')],
        ['post-details', tap('common.back'), tap('common.edit')],
        ['post-media', next],
        ['post-location', next],
        ['post-price', next],
        ['post-review', next],
        ['my-listings', '/my-listings'],
        ['my-listings-pending', tab('mine.shelves.pending')],
        ['my-listings-rejected', tab('mine.shelves.rejected')],
        ['wallet', '/wallet'],
        ['receipt', tap(/\+150/)],
        ['top-up', tap('common.close'), tap('wallet.topUp')],
      ],
    },
    {
      name: 'moderator',
      as: moderator,
      stops: [
        ['moderation', '/moderation'],
        [
          'moderation-reasons',
          phone => phone.button(t('moderation.reject')).first().click(),
        ],
        [
          'moderation-requests',
          tap('common.close'),
          tab('moderation.views.requests'),
        ],
        ['moderation-identity', tab('moderation.views.identityChecks')],
        ['moderation-reports', tab('moderation.views.reports')],
        ['moderation-history', tab('moderation.views.history')],
      ],
    },
  ];
};

/** Something is drawn, and no skeleton has been for a few frames. */
export const loaded = page =>
  page.evaluate(async () => {
    for (let calm = 0; calm < 8;) {
      await new Promise(requestAnimationFrame);
      const isWaiting =
        document.querySelector(
          '[role=progressbar]:not([aria-hidden=true] *)',
        ) ?? !document.querySelector('#phone button');
      calm = isWaiting ? 0 : calm + 1;
    }
  });

/** Opens the app with `open`, and calls `visit` at each stop once it has loaded. */
export const walkTour = async ({ as, stops }, open, visit) => {
  let phone;
  for (const [name, ...moves] of stops) {
    for (const move of moves) {
      if (typeof move !== 'string') {
        await move(phone);
      } else if (phone) {
        await phone.follow(move);
      } else {
        phone = await open(move, as);
      }
    }
    await loaded(phone.page);
    await visit(name, phone);
  }
};
