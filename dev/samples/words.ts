const ENGLISH =
  'birthday trip wedding exam dentist concert flight dinner review deadline picnic reunion lecture harvest marathon garden harbour museum library market family summer winter morning tickets passport flowers station';

/** One list of words for each script. English is the most common. */
export const VOCABULARIES = [
  ENGLISH,
  ENGLISH,
  ENGLISH,
  'café fête Noël Prüfung Geburtstag cumpleaños reunión viagem İstanbul düğün sınav ışık été forêt',
  'عيد ميلاد رحلة زفاف اختبار موعد رمضان إفطار عُمْرَة مدرسة الأسرة صيف مكتبة حديقة سوق أمسية',
  'تولد سفر عروسی امتحان نوروز یلدا کتابخانه مهمانی خانواده پاییز',
  'поездка свадьба экзамен концерт встреча отпуск семья музей вокзал ёлка',
  'जन्मदिन यात्रा शादी परीक्षा दीवाली परिवार बाज़ार मेला छुट्टी',
  '誕生日 旅行 結婚式 試験 花見 家族 図書館 コンサート 夏祭り',
].map(words => words.split(' '));
