export const more = {
  settings: 'الإعدادات',
  staff: 'فريق العمل',
  trading: 'البيع والشراء',
  you: 'حسابي',
  about: 'المساعدة',
  support: 'تواصل مع الدعم',
};
