export const saved = {
  tabs: {
    listings: 'Listings',
    searches: 'Searches',
  },
  emptyTitle: 'Nothing saved yet',
  emptyBody:
    'Tap the heart on a listing to keep it here and hear when its price drops.',
  noSearchesTitle: 'No saved searches',
  noSearchesBody: 'Tap the bookmark on any results to hear of new matches.',
  alerts: 'Tell me about new matches',
  alertsPrompt: 'Want an alert the moment something matches?',
};
