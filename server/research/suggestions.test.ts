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
    const videos = ['Knight School', 'Rook', 'Chess'].map((channel) => video(channel, tags));
    expect(suggestKeywords('chess', videos)).toEqual(['chess lessons']);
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
