export const saved = {
  tabs: {
    listings: 'الإعلانات',
    searches: 'عمليات البحث',
  },
  emptyTitle: 'لا شيء في المفضلة',
  emptyBody: 'اضغط على القلب لحفظ الإعلان هنا، وسنخبرك إذا انخفض سعره.',
  noSearchesTitle: 'لا يوجد بحث محفوظ',
  noSearchesBody: 'اضغط على علامة الحفظ في النتائج لتصلك الإعلانات الجديدة.',
  alerts: 'أخبرني بالنتائج الجديدة',
  alertsPrompt: 'هل تريد تنبيهاً فور ظهور إعلان مطابق؟',
};
