import { PNG } from 'pngjs';

import { MISSING_MAXRES_ID } from '@/server/testing/fakeDataApi';
import { setUpRig } from '@/server/testing/rig';
import { syntheticId } from '@/server/testing/syntheticVideos';

const rig = setUpRig();

async function thumbnailUrl(id, size) {
    const { thumbnails } = (await (await rig.start()).get(`/video?id=${id}`)).body;
    return thumbnails.find(({ key }) => key === size).url;
}

test.each(['sampleBread', syntheticId(1)])('serves the images of %s to any origin, spending nothing', async (id) => {
    const { status, headers } = await fetch(await thumbnailUrl(id, 'medium'), { method: 'HEAD' });
    expect([status, headers.get('access-control-allow-origin'), rig.spent().units]).toEqual([200, '*', 1]);
});

test('answers a missing size as YouTube does: 404, with a valid 120×90 image', async () => {
    const response = await fetch(await thumbnailUrl(MISSING_MAXRES_ID, 'maxres'));
    expect(response.status).toBe(404);
    expect(PNG.sync.read(Buffer.from(await response.arrayBuffer()))).toMatchObject({ width: 120, height: 90 });
});
