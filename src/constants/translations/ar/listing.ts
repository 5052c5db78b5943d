export const listing = {
  save: 'حفظ',
  unsave: 'إزالة من المفضلة',
  per: {
    yearly: 'سنوياً',
    monthly: 'شهرياً',
    weekly: 'أسبوعياً',
    daily: 'يومياً',
  },
  photos: 'الصور',
  photo: 'الصورة {{number}}',
  video: 'فيديو',
  playVideo: 'تشغيل الفيديو',
  specifications: 'المواصفات',
  location: 'الموقع',
  map: 'خريطة الموقع',
  seller: 'المعلن',
  contact: {
    call: 'اتصال',
    whatsapp: 'واتساب',
    chat: 'محادثة',
  },
  whatsappGreeting:
    'السلام عليكم، أستفسر عن إعلانك «{{title}}» في براحة: {{link}}',
  cannotDial: 'لا يوجد على هذا الجهاز تطبيق يفتح رقم البائع.',
  transfer: {
    plate:
      'تُنقل ملكية اللوحة لدى جهة المرور في إمارتها. لا تدفع قبل إتمام النقل.',
    phone: 'يُنقل رقم الهاتف لدى المشغّل وبموافقته فقط. لا تدفع قبل إتمام النقل.',
  },
  unavailable: 'لم يعد متاحاً',
  status: {
    pending: 'قيد المراجعة',
    live: 'منشور',
    rejected: 'مرفوض',
    sold: 'تم البيع',
    expired: 'منتهي',
    removed: 'أزاله المشرف',
  },
};
