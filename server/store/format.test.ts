import Database from 'libsql';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE_MS } from '@/config/limits';
import { sourceOf, STORE_FILE, STORE_VERSION } from '@/server/store/format';
import { setUpRig, START_TIME } from '@/server/testing/rig';
import { GOOGLE_API_URL } from '@/server/youtube/googleApi';

const rig = setUpRig();
const VERSIONS = Array.from({ length: STORE_VERSION }, (_, index) => index + 1);

// A fixture is never rewritten. It holds what its release stored for these lookups from the fake, at START_TIME.
const CLIENT = '192.0.2.1';
const CHART = '/trends?region=JP&category=10';
const RECORDS = ['/video?id=sampleBread', '/channel?q=@flourlab', '/suggest?term=lofi', CHART];

test('Google’s API keeps the name that existing stores know it by', () => {
    expect(sourceOf(GOOGLE_API_URL)).toBe('cea803d81de5');
});

test.each(VERSIONS)('a store of format %d opens whole', async (version) => {
    const file = join(rig.folder, STORE_FILE);
    cpSync(join(__dirname, 'fixtures', `v${version}.sqlite`), file);
    // The fake has another port each time, and records belong to their API.
    const source = sourceOf(rig.fake.url);
    new Database(file).exec(`UPDATE items SET source = '${source}'; UPDATE counts SET source = '${source}'`);
    const options = { dataDir: rig.folder, limits: { dailySearches: 2, clientSearchesPerDay: 1 } };
    const backend = await rig.start(options);
    rig.moveClock(MINUTE_MS);

    const { previousDay, items } = (await backend.get(CHART)).body;
    for (const path of [...RECORDS, `/video?id=${items[0].videoId}`]) {
        expect((await backend.get(path)).body.fetchedAt).toBe(START_TIME);
    }
    expect([previousDay, (await backend.get('/video?id=unknown0000')).status]).toEqual(['2026-10-04', 404]);
    expect((await backend.get('/rising?region=JP&category=10')).body.days).toEqual(['2026-10-04', '2026-10-05']);
    expect((await backend.get('/suggest?term=bread', CLIENT)).outcome).toBe('429 client_limit');
    expect([rig.fake.calls(), rig.logs]).toEqual([[], []]);
});
