import { HASHTAG_POOL_SIZE } from '@/config/limits';
import { rankHashtags } from '@/server/research/hashtagPool';

const video = (channel, parts) => ({
    channelId: channel,
    channelTitle: channel,
    title: '',
    description: '',
    tags: [],
    ...parts,
});

test('draws on titles, descriptions and tags, each hashtag once', () => {
    const parts = {
        title: 'Win fast #Blitz #12',
        description: '＃将棋 example.test/page#part',
        tags: ['End Game', 'blitz'],
    };
    expect(rankHashtags('chess', [video('North', parts)])).toEqual(['#chess', '#blitz', '#将棋', '#endgame']);
});

test('puts what channels share first, and leaves their own names out', () => {
    const videos = [
        ...Array(5).fill(video('Knight School', { tags: ['knight school', 'daily'] })),
        video('North', { tags: ['once', 'tactics'] }),
        video('South', { tags: ['Tactics'] }),
    ];
    expect(rankHashtags('chess', videos)).toEqual(['#chess', '#tactics', '#daily', '#once']);
});

test('puts the keyword’s own hashtag first and once, however little it is used', () => {
    const videos = ['North', 'South'].map((channel) => video(channel, { tags: ['tactics'] }));
    videos.push(video('West', { tags: ['Speed Chess'] }));
    expect(rankHashtags('speed chess', videos)).toEqual(['#speedchess', '#tactics']);
});

test('caps the pool', () => {
    const tags = Array.from({ length: HASHTAG_POOL_SIZE + 1 }, (_, index) => `tag${index}`);
    expect(rankHashtags('chess', [video('North', { tags })])).toHaveLength(HASHTAG_POOL_SIZE);
});
