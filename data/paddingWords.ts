const endings = (script: RegExp, words: string): { script: RegExp; words: string[] } => ({
    script,
    words: words.trim().split(/\s+/),
});

/** Endings for a keyword, in its own script. The first script that matches is used. */
export const PADDING_WORDS = [
    endings(
        /^[#\p{sc=Latin}\p{M}\p{Nd}]+$/u,
        `tips ideas video tutorial shorts guide basics forbeginners howto life love lover community daily
        inspiration challenge review tricks hacks explained time fun news story vlog diary journey goals skills
        lessons class secrets facts mistakes highlights moments live show series channel creator fans world club
        addict trends top10 101 pro essentials routine practice talk corner weekly`,
    ),
    endings(
        /[\p{sc=Hiragana}\p{sc=Katakana}]/u,
        `動画 初心者 入門 解説 紹介 まとめ 好き 日記 記録 生活 講座 配信 ショート チャレンジ レビュー ランキング
        おすすめ あるある やり方 コツ 基本 練習 情報 ニュース 仲間 チャンネル 日常 特集 検証 雑学`,
    ),
    endings(
        /\p{sc=Hangul}/u,
        `영상 추천 초보 입문 꿀팁 리뷰 일상 브이로그 쇼츠 챌린지 강좌 기초 정보 소식 모음 방법 후기 기록 이야기 채널
        라이브 순위 연습 공부 하이라이트 소개 비교 정리 생활 도전`,
    ),
    // Characters alone do not tell Chinese from Japanese, so these are written the same in both.
    endings(/\p{sc=Han}/u, '日常 生活 世界 文化 作品 基本 技巧 方法 心得 交流 研究 名人'),
    endings(
        /\p{sc=Cyrillic}/u,
        `видео советы идеи обзор урок блог влог шортс новости факты секреты ошибки лайфхаки челлендж топ канал стрим
        история основы дома снуля онлайн тренды моменты клуб`,
    ),
    endings(
        /\p{sc=Arabic}/u,
        'فيديو نصائح أفكار شرح دروس مراجعة تحدي يوميات أخبار حقائق أسرار أخطاء قصص مباشر للمبتدئين قناة لحظات ترند',
    ),
    endings(
        /\p{sc=Devanagari}/u,
        'वीडियो टिप्स आइडिया शॉर्ट्स समाचार कहानी व्लॉग लाइव चैनल ज्ञान जानकारी सीखें तरीका रहस्य प्रेमी दुनिया',
    ),
    endings(/\p{sc=Thai}/u, 'วิดีโอ เคล็ดลับ ไอเดีย รีวิว มือใหม่ พื้นฐาน ข่าว เรื่องเล่า ไลฟ์ ทุกวัน สนุก ง่ายๆ แนะนำ ไฮไลท์'),
];
