import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';

import { backendResearchApi } from '@/lib/services/backend/researchApi';
import { ago, BREAD } from '@/testing/records';

const outcome = () => backendResearchApi.video(BREAD.videoId).catch(({ kind }) => kind);
const answerWith = (status, data) => (axios.defaults.adapter = async (config) => ({ config, status, data }));
const refusal = (code) => ({ error: { code, message: 'Words for the operator' } });

afterEach(() => onlineManager.setOnline(true));

test('gives the record that the backend sent', async () => {
    const record = { ...BREAD, fetchedAt: ago(0) };
    answerWith(200, record);
    expect(await outcome()).toEqual(record);
});

test.each([
    [404, refusal('not_found'), 'notFound'],
    [404, refusal('no_route'), 'server'],
    [404, '<html>Not Found</html>', 'badReply'],
    [429, refusal('quota_spent'), 'quota'],
    [429, refusal('client_limit'), 'quota'],
    [429, 'Too Many Requests', 'quota'],
    [429, refusal('too_fast'), 'tooFast'],
    [503, refusal('needs_key'), 'needsKey'],
    [502, refusal('key_refused'), 'keyRefused'],
    [502, '<html>Bad Gateway</html>', 'server'],
    [200, '<html>Sign in to this network</html>', 'badReply'],
    [200, { videoId: BREAD.videoId }, 'badReply'],
])('%i %j is %s', async (status, body, kind) => {
    answerWith(status, body);
    expect(await outcome()).toBe(kind);
});

test('gives up after 10 seconds', async () => {
    axios.defaults.adapter = ({ timeout }) =>
        new Promise((_, reject) =>
            setTimeout(() => reject(new AxiosError(`timeout of ${timeout}ms exceeded`)), timeout),
        );
    const settled = jest.fn();
    void outcome().then(settled);
    await jest.advanceTimersByTimeAsync(9999);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(settled).toHaveBeenCalledWith('timeout');
});

test.each([
    [true, 'unreachable'],
    [false, 'offline'],
])('no answer while online is %s is %s', async (isOnline, kind) => {
    onlineManager.setOnline(isOnline);
    axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
    expect(await outcome()).toBe(kind);
});
