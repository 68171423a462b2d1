import { suggestKeywords } from '@/server/research/suggestions';

const video = (channel, tags, title = '') => ({ channelId: channel, channelTitle: channel, title, tags });
const onChannels = (count, tags, title) => Array.from({ length: count }, (_, n) => video(`Studio${n}`, tags, title));

test('ranks agreement between channels above one channel’s boilerplate', () => {
    const boilerplate = Array(10).fill(video('Prolific', ['chess daily', 'please subscribe']));
    const videos = [...boilerplate, ...onChannels(2, ['chess puzzles']), ...onChannels(3, ['chess openings'])];
    expect(suggestKeywords('chess', videos)).toEqual(['chess openings', 'chess puzzles', 'chess daily']);
});

test('finds whole phrases in titles, and no pieces of them', () => {
    const videos = [
        video('North', [], 'My Best Queen Sacrifice Trap!'),
        video('South', [], 'Queen sacrifice trap | live'),
    ];
    expect(suggestKeywords('chess', videos)).toEqual(['queen sacrifice trap']);
});

test('leaves out the term, stray words and what only one video says', () => {
    const videos = [
        ...onChannels(3, ['Chess', 'the chess', 'the', '2026', 'hd'], 'Amazing'),
        video('X', ['chess once']),
    ];
    expect(suggestKeywords('chess', videos)).toEqual([]);
});

test('leaves out channel names, unless the term is one', () => {
    const tags = ['knight school', 'rook chess', 'chess lessons'];
    const videos = ['Knight School', 'Rook'].map((channel) => video(channel, tags));
    expect(suggestKeywords('chess', videos)).toEqual(['chess lessons']);
    expect(suggestKeywords('rook', videos)).toEqual(['rook chess', 'chess lessons']);
});

test('does not take a name for a topic because other channels mention it', () => {
    const videos = [video('Rook', ['rook', 'rook chess']), ...onChannels(2, ['rook chess', 'chess lessons'])];
    expect(suggestKeywords('chess', videos)).toEqual(['chess lessons']);
});

test.each([
    ['a long copied title', 'iron man', 'Hulk rescue Batman vs Iron Man vs Venom funny game show'],
    ['a long title in Arabic', 'باتمان', 'الرجل العنكبوت انقاذ باتمان سباق سيارات'],
    ['a title with numbers', 'fortnite', 'Fortnite chapter 7 season'],
])('gives no scraps of %s', (_, term, title) => {
    expect(suggestKeywords(term, onChannels(3, [], title))).toEqual([]);
});

test('keeps "vs" between two sides, and never at an edge', () => {
    const videos = [...onChannels(3, ['noob vs', 'vs bots'], 'Noob vs pro'), ...onChannels(2, [], 'Iron Man vs')];
    expect(suggestKeywords('chess', videos)).toEqual(['noob vs pro', 'iron man']);
});

test.each([
    ['Russian', 'шахматы', ['в шахматы', 'только'], 'Это быстрый мат для всех', 'быстрый мат'],
    ['Arabic', 'شطرنج', ['في الشطرنج', 'هذا'], 'هذا افتتاح قوي مع', 'افتتاح قوي'],
    ['Turkish', 'satranç', ['satranç için', 'NASIL'], 'Bu hızlı açılış NASIL', 'hızlı açılış'],
])('knows the stop words of %s', (_, term, tags, title, phrase) => {
    expect(suggestKeywords(term, onChannels(2, tags, title))).toEqual([phrase]);
});

test('shows a tag in its own letters, however it is matched', () => {
    const videos = [video('North', ['Yeni Şarkı', 'große Straße']), video('South', ['YENİ ŞARKI', 'GROSSE STRASSE'])];
    expect(suggestKeywords('şarkı', videos)).toEqual(['yeni şarkı', 'große straße']);
});

test('keeps one of each set of near-duplicates', () => {
    const variants = ['chess opening', 'openings in chess', 'chessopenings', 'opening'];
    const videos = [...onChannels(3, ['chess openings']), ...onChannels(2, variants)];
    expect(suggestKeywords('chess', videos)).toEqual(['chess openings']);
});

test('reads Japanese, where a phrase has no spaces and the term has a second spelling', () => {
    const videos = onChannels(2, ['ラーメン', 'らーめん', '食べ歩き', 'さん', '家系ラーメン']);
    expect(suggestKeywords('ラーメン', videos)).toEqual(['家系ラーメン', '食べ歩き']);
});

test('gives at most 20', () => {
    const tags = Array.from({ length: 30 }, (_, index) => `chess lesson${index}`);
    expect(suggestKeywords('chess', onChannels(2, tags))).toHaveLength(20);
});
