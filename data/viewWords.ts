/** The word for views by language. `#` stands for the figure with its short form, if it has one. */
export const VIEW_WORDS = {
    ar: ['# مشاهدة', '# مشاهدات', 'عدد المشاهدات #'],
    bn: ['#টি ভিউ', '# ভিউ', '# বার দেখা হয়েছে'],
    de: ['# Aufrufe', '# Aufruf'],
    en: ['# views', '# view'],
    es: ['# visualizaciones', '# de visualizaciones', '# visualización', '# vistas', '# de vistas', '# vista'],
    fa: ['# بازدید'],
    fil: ['# panonood', '# na panonood', '# view', '# na view'],
    fr: ['# vues', '# de vues', '# vue', '# visionnements', '# de visionnements', '# visionnement'],
    hi: ['# बार देखा गया', '# व्यू', '# व्यूज़'],
    id: ['# x ditonton', '# kali ditonton', '# penayangan'],
    it: ['# visualizzazioni', '# di visualizzazioni', '# visualizzazione'],
    ja: ['# 回視聴', '# 回再生', '# 回', '視聴回数 # 回', '視聴回数 #'],
    ko: ['조회수 #회', '조회수 #', '#회'],
    nl: ['# weergaven', '# weergave'],
    pl: ['# wyświetleń', '# wyświetlenia', '# wyświetlenie'],
    pt: ['# visualizações', '# de visualizações', '# visualização'],
    ru: ['# просмотров', '# просмотра', '# просмотр'],
    th: ['การดู # ครั้ง', '# ครั้ง'],
    tr: ['# görüntüleme', '# görüntülenme', '# izlenme'],
    uk: ['# переглядів', '# перегляди', '# перегляду', '# перегляд'],
    ur: ['# ملاحظات', '# ملاحظہ'],
    vi: ['# lượt xem'],
    zh: ['#次观看', '#次播放', '#次'],
    'zh-Hant': ['觀看次數：#次', '收看次數：#次', '觀看次數：#', '#次觀看', '#次'],
} satisfies Record<string, string[]>;

export type ViewLanguage = keyof typeof VIEW_WORDS;

/** Short forms that people and YouTube use and CLDR lacks, each with its power of ten. */
export const FURTHER_SCALES: Partial<Record<ViewLanguage, Record<string, number>>> = {
    de: { Tsd: 3 },
    en: { lakh: 5, lakhs: 5, lac: 5, crore: 7, crores: 7, cr: 7, mn: 6, bn: 9 },
    es: { K: 3 },
    hi: { हजार: 3 },
    pt: { M: 6 },
    zh: { 千: 3 },
};

/** What YouTube writes before a date. */
export const FURTHER_DATE_WORDS: Partial<Record<ViewLanguage, string>> = { en: 'Premiered Streamed live on Sept' };

/**
 * Short forms whose reading, with no word for views to name the language, is not the one that all languages give.
 * M is a million everywhere but in Indonesian, and the rest are also English slang for another amount.
 */
export const SCALES_ALONE = new Map([
    ['m', [6]],
    ['mil', [3, 6]],
    ['t', [9, 12]],
    ['tr', [6, 12]],
]);
