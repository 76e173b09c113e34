/** The words of sizes and forms, in Arabic. A phrase is looked up before its words. Codes and names stay as they are. */
// prettier-ignore
export const ARABIC_LABEL_WORDS = new Map(Object.entries({
  size: 'مقاس', 'no.': 'رقم', number: 'رقم', shade: 'لون', type: 'نوع', taper: 'تيبر', spill: 'سبيل', gauge: 'جيج',
  pc: 'قطعة', pcs: 'قطعة', piece: 'قطعة', pieces: 'قطعة', kit: 'طقم', set: 'طقم', box: 'علبة', pack: 'عبوة',
  pair: 'زوج', roll: 'رول', bottle: 'زجاجة', syringe: 'سرنجة', syringes: 'سرنجات', capsule: 'كبسولة',
  capsules: 'كبسولات', sheets: 'شيت', refill: 'ريفيل', instruments: 'أدوات', holes: 'فتحة', assorted: 'مشكّل',
  and: 'و', with: 'مع', to: 'إلى', for: 'لـ',

  small: 'صغير', medium: 'وسط', large: 'كبير', 'extra small': 'صغير جدًا', 'extra large': 'كبير جدًا', mini: 'ميني',
  long: 'طويل', short: 'قصير', 'extra short': 'قصير جدًا', 'extra long': 'طويل جدًا', wide: 'عريض', narrow: 'ضيق',
  thin: 'رفيع', thick: 'سميك', heavy: 'ثقيل', light: 'خفيف', regular: 'عادي', normal: 'عادي', standard: 'قياسي',
  universal: 'يونيفرسال', plain: 'سادة', single: 'مفرد', double: 'مزدوج', 'single-ended': 'طرف واحد',
  'double-ended': 'طرفين', fine: 'ناعم', 'extra fine': 'ناعم جدًا', superfine: 'ناعم جدًا', coarse: 'خشن',
  'extra coarse': 'خشن جدًا', soft: 'طري', hard: 'صلب', firm: 'متماسك', smooth: 'أملس', serrated: 'مشرشر',
  toothed: 'مسنن', fast: 'سريع', 'fast set': 'شك سريع', 'normal set': 'شك عادي', 'regular set': 'شك عادي',
  'self-cure': 'تصلب ذاتي', 'heat-cure': 'تصلب حراري', 'light-cure': 'تصلب ضوئي',

  adult: 'كبار', child: 'أطفال', junior: 'أطفال', pedo: 'أطفال', men: 'رجالي', women: 'حريمي',
  upper: 'علوي', lower: 'سفلي', right: 'يمين', left: 'يسار', anterior: 'أمامي', anteriors: 'أمامية',
  posterior: 'خلفي', mesial: 'إنسي', distal: 'وحشي', buccal: 'شدقي', occlusal: 'إطباقي', quadrant: 'ربع فك',
  tooth: 'سن', teeth: 'سن', primary: 'لبني', roots: 'جذور', incisor: 'قاطع', central: 'قاطع أوسط',
  'central incisor': 'قاطع أوسط', lateral: 'قاطع جانبي', 'lateral incisor': 'قاطع جانبي', laterals: 'قواطع جانبية',
  canine: 'ناب', premolar: 'ضاحك', premolars: 'ضواحك', molar: 'ضرس', molars: 'ضروس', 'first molar': 'ضرس أول',
  'second molar': 'ضرس ثانٍ', 'third molars': 'ضروس عقل', 'first premolar': 'ضاحك أول',
  'second premolar': 'ضاحك ثانٍ', 'first primary molar': 'ضرس لبني أول', 'second primary molar': 'ضرس لبني ثانٍ',
  first: 'أول', second: 'ثانٍ',

  straight: 'مستقيم', curved: 'منحني', angled: 'بزاوية', round: 'دائري', flat: 'مسطح', pointed: 'مدبب',
  rectangular: 'مستطيل', square: 'مربع', conical: 'مخروطي', cone: 'مخروط', 'inverted cone': 'مخروط مقلوب',
  cylinder: 'أسطوانة', ball: 'كرة', egg: 'بيضاوي', pear: 'كمثري', flame: 'لهب', needle: 'إبرة', disc: 'قرص',
  cup: 'كأس', wheel: 'عجلة', horseshoe: 'حدوة', closed: 'مغلق', open: 'مفتوح', cutting: 'قاطعة',
  'round-bodied': 'دائرية', 'round base': 'قاعدة دائرية', 'rectangular base': 'قاعدة مستطيلة', braided: 'مجدول',
  metal: 'معدن', plastic: 'بلاستيك', steel: 'ستيل', silicone: 'سيليكون', glass: 'زجاج', aluminium: 'ألومنيوم',
  brass: 'نحاس', cloth: 'قماش', felt: 'لباد',

  body: 'بودي', dentin: 'دنتين', dentine: 'دنتين', enamel: 'إينامل', opaque: 'معتم', translucent: 'شبه شفاف',
  clear: 'شفاف', transparent: 'شفاف', bleach: 'بليتش', natural: 'طبيعي', neutral: 'محايد', warm: 'دافئ',
  blue: 'أزرق', green: 'أخضر', red: 'أحمر', yellow: 'أصفر', black: 'أسود', white: 'أبيض', pink: 'وردي',
  grey: 'رمادي', gray: 'رمادي', navy: 'كحلي', teal: 'بترولي', burgundy: 'نبيتي', brown: 'بني', beige: 'بيج',
  orange: 'برتقالي', purple: 'بنفسجي', silver: 'فضي', gold: 'ذهبي', mint: 'نعناع', strawberry: 'فراولة',
  'bubble gum': 'لبان',
}));
