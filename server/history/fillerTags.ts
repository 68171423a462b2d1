import { tagKey } from '@/lib/utils/tagCounts';

/** Words that ask for views, or that fit any video, by language. */
const FILLER_WORDS = [
    'video videos vid viral viralvideo viralshorts fyp fypシ foryou foryoupage trend trends trending trendingvideo',
    'short shorts ytshorts youtubeshorts shortsfeed reel reels youtube youtuber yt tiktok tiktoks instagram explore',
    'new latest official original top best popular hot hit hits full hd 4k mv subscribe like share channel today',
    'vídeo vídeos oficial nuevo nueva nuevos novo nova novos tendencia tendencias parati canal lançamento estreno',
    'vidéo vidéos officiel officielle nouveau nouveauté tendance pourtoi clip videoclip',
    'neu neue neues offiziell offizielles musikvideo nuovo ufficiale nowe nowość oficjalny',
    'yeni resmi keşfet klip terbaru baru mới xuhuong',
    'видео відео новое новинка новинки тренд тренды шортс ютуб тикток клип топ рекомендации',
    'فيديو فيديوهات جديد جديدة ترند اكسبلور يوتيوب شورتس رسمي حصري حصريا',
    'वीडियो वायरल नया ट्रेंडिंग วิดีโอ คลิป ใหม่ ล่าสุด มาแรง',
    '動画 公式 最新 おすすめ 人気 ショート バズれ ミュージックビデオ pv',
    '영상 동영상 공식 최신 추천 쇼츠 유튜브 틱톡 뮤비 뮤직비디오',
    '影片 视频 視頻 官方 熱門 热门 推薦 推荐',
];
const FILLER = new Set(FILLER_WORDS.flatMap((words) => tagKey(words).split(' ')));
/** The same, where a word by itself can be a subject. */
const FILLER_PHRASES = /music video|for you|tik tok|coming soon|تيك توك|тик ток|xu hướng/g;
const YEAR = /^20[23]\d$/;

/** Whether a tag, given by its key, names no subject: `viral`, `official video`, `new 2026`. */
export const isFillerTag = (key: string): boolean =>
    key
        .replace(FILLER_PHRASES, '')
        .split(' ')
        .every((word) => !word || FILLER.has(word) || YEAR.test(word));
