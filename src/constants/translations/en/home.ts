export const home = {
  tabs: {
    Home: 'Home',
    Saved: 'Saved',
    Chats: 'Chats',
    More: 'More',
  },
  featuredKicker: 'In the spotlight',
  featured: 'Featured',
  newestKicker: 'Just in',
  newest: 'Newest listings',
  wanted: 'Say what you’re after, and let sellers find you.',
  emptyTitle: 'Nothing here yet',
  emptyBody: 'Be the first to post in this category.',
};
