import { findChannelNames } from '@/lib/utils/channelNames';
import { countTags } from '@/lib/utils/tagCounts';

const video = (channelTitle, ...tags) => ({ channelId: channelTitle, channelTitle, tags });
const namesIn = (...videos) => Object.fromEntries(findChannelNames(countTags(videos)));

test('a tag that holds its own channel’s name is one, whatever its case, spaces and punctuation', () => {
    expect(namesIn(video('Crumb & Kettle', 'crumb kettle', 'CRUMBKETTLE bread', 'crumb', 'bread'))).toEqual({
        'crumb kettle': 'Crumb & Kettle',
        'crumbkettle bread': 'Crumb & Kettle',
    });
    expect(namesIn(video('パン工房', 'ﾊﾟﾝ工房の朝', 'パン'))).toEqual({ パン工房の朝: 'パン工房' });
});

test('it stays one when a rival uses it too, but not where its own channel does not carry it', () => {
    expect(namesIn(video('Oven', 'oven'), video('Rival', 'oven', 'oven tips'))).toEqual({ oven: 'Oven' });
});

test('a name that three channels use as a tag is a topic', () => {
    const official = video('Minecraft', 'minecraft', 'minecraft live');
    expect(namesIn(official, video('X1', 'Minecraft'), video('X2', 'mine craft'))).toEqual({});
    expect(Object.keys(namesIn(official, video('X1', 'Minecraft')))).toEqual(['minecraft', 'minecraft live']);
});

test('an artist’s name is found behind Topic and VEVO, and a name without letters names nothing', () => {
    const names = namesIn(video('Neon Orchard - Topic', 'neon orchard'), video('IvyVEVO', 'ivy'), video('🍞', 'rye'));
    expect(Object.keys(names)).toEqual(['neon orchard', 'ivy']);
});
