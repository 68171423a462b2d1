import { createVideoBatcher } from '@/server/youtube/videoBatcher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startBatcher() {
    const sizes = [];
    return { sizes, load: createVideoBatcher((ids) => new Promise(() => sizes.push(ids.length))) };
}

test('splits a crowd into calls of 50', () => {
    const { sizes, load } = startBatcher();
    for (let serial = 0; serial < 120; serial += 1) load(`${serial}`);
    jest.runAllTimers();
    expect(sizes).toEqual([50, 50, 20]);
});

test('sends a lone lookup promptly, and gathers for longer while a call is in flight', () => {
    const { sizes, load } = startBatcher();
    for (const id of ['a', 'b', 'c', 'd']) {
        load(id);
        jest.advanceTimersByTime(10);
    }
    expect(sizes).toEqual([1, 3]);
});
