import { parse } from '@babel/parser';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = 'dist/native-check';
const BACKEND = 'https://backend.invalid';

const exportFor = (platform, backend) =>
    spawnSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'export', '-p', platform, '--no-bytecode', '--output-dir', OUTPUT],
        {
            encoding: 'utf8',
            env: { ...process.env, NODE_ENV: 'production', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_BACKEND_URL: backend },
        },
    );

/** The nodes that run as a module loads, which leaves out the bodies of its functions. */
function* runOnLoad(node) {
    if (!node?.type || /Function|Method/.test(node.type)) return;
    yield node;
    for (const child of Object.values(node).flat()) yield* runOnLoad(child);
}

/** The strings that are passed to calls while the bundle starts, before anything is drawn. */
function namesUsedAtStart(code) {
    const calls = parse(code).program.body.flatMap(({ expression }) => (expression?.callee ? expression : []));
    const argumentsOf = (name) => calls.filter(({ callee }) => callee.name === name).map((call) => call.arguments);
    const modules = new Map(argumentsOf('__d').map(([factory, id, imports]) => [id.value, { factory, imports }]));
    const loaded = new Set(argumentsOf('__r').map(([id]) => id.value));
    const names = [];
    // A set visits what is added while it is read.
    for (const id of loaded) {
        const { factory, imports } = modules.get(id);
        const importMap = factory.params.at(-1).name;
        for (const node of runOnLoad(factory.body)) {
            if (node.object?.name === importMap) loaded.add(imports.elements[node.property.value].value);
            if (node.arguments?.[0]?.type === 'StringLiteral') names.push(node.arguments[0].value);
        }
    }
    return names;
}

test.each(['ios', 'android'])('a release for %s with no backend address fails, and says why', (platform) => {
    const { status, stderr } = exportFor(platform, '');
    expect([status, stderr]).toEqual([1, expect.stringContaining('Set EXPO_PUBLIC_BACKEND_URL')]);
});

describe('the Android release', () => {
    let code;
    beforeAll(() => {
        expect(exportFor('android', BACKEND).status).toBe(0);
        const folder = join(OUTPUT, '_expo/static/js/android');
        code = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8');
    });

    test('loads gesture-handler’s native module at start, whose ID its root view reads', () =>
        expect(namesUsedAtStart(code)).toContain('RNGestureHandlerModule'));

    test('holds the backend’s address', () => expect(code.includes(BACKEND)).toBe(true));
});
