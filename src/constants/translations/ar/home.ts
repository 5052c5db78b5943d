export const home = {
  tabs: {
    Home: 'الرئيسية',
    Saved: 'المفضلة',
    Chats: 'المحادثات',
    More: 'المزيد',
  },
  featuredKicker: 'في الواجهة',
  featured: 'إعلانات مميزة',
  newestKicker: 'وصل حديثاً',
  newest: 'أحدث الإعلانات',
  wanted: 'اكتب ما تبحث عنه، ودع البائعين يصلون إليك.',
  emptyTitle: 'لا توجد إعلانات بعد',
  emptyBody: 'كن أول من ينشر في هذا القسم.',
};
