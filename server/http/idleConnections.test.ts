import { once } from 'node:events';
import { connect } from 'node:net';

import { HOUR_MS } from '@/config/limits';
import { setUpRig, until } from '@/server/testing/rig';

let backend, socket, received;
// Declared before the rig's own, which would wait for a connection that was left open.
afterEach(() => void socket.destroy());

const rig = setUpRig();
beforeEach(async () => {
    backend = await rig.start({ limits: { shutdownGraceMs: HOUR_MS } });
    received = '';
    socket = connect(backend.port, '127.0.0.1').on('data', (chunk) => (received += chunk));
    await once(socket, 'connect');
    // The backend has accepted the connection once it has answered a later one.
    await backend.get('/health');
});

const askForVideo = () => socket.write('GET /video?id=sampleBread HTTP/1.1\r\nhost: backend\r\n\r\n');

describe('stopping does not wait for a connection', () => {
    test('that never sent a request', async () => {
        void backend.close();
        await until(() => socket.closed);
        expect(received).toBe('');
    });

    test('that is kept alive after a reply', async () => {
        askForVideo();
        await once(socket, 'data');
        void backend.close();
        await until(() => socket.closed);
        expect(received).toMatch(/^HTTP\/1.1 200/);
    });

    test('once its open request is answered', async () => {
        const reached = rig.holdNextCall();
        askForVideo();
        const release = await reached;
        void backend.close();
        await until(async () => !(await backend.get('/health').catch(() => undefined)));
        release();
        await until(() => socket.closed);
        expect(received).toMatch(/^HTTP\/1.1 200.*sampleBread.*}$/s);
    });
});
