import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { isLeftOut, LEFT_OUT_PATHS } from '@/scripts/leftOutModules';
import * as schemas from '@/types/schemas';

test.each(LEFT_OUT_PATHS)('%s still exists to be left out', (path) => {
    const folder = join('node_modules', path, '..');
    expect(
        readdirSync(folder).filter((file) => isLeftOut(join(folder, file)) && file.startsWith(path.split('/').at(-1))),
    ).not.toEqual([]);
});

test.each(Object.keys(schemas))('the %s schema refuses a wrong value with zod as Metro resolves it', (name) => {
    expect(z.locales?.de).toBeUndefined();
    expect(new Map(Object.entries(schemas)).get(name).safeParse(7).error.issues).toEqual([
        expect.objectContaining({ code: 'invalid_type' }),
    ]);
});

// The phone tests replace the sheet with its mock, so its own imports are checked here.
test.each(['react-native-reanimated', 'react-native-gesture-handler'])(
    '%s has all that the sheet imports from it',
    (library) => {
        const root = 'node_modules/@gorhom/bottom-sheet/src';
        const names = readdirSync(root, { recursive: true })
            // The app has a field of its own.
            .filter((file) => /\.tsx?$/.test(file) && !file.includes('BottomSheetTextInput'))
            .flatMap((file) => [
                ...readFileSync(join(root, file), 'utf8').matchAll(/import (?:\w+, )?\{([^}]*)\} from '(.+?)'/g),
            ])
            .flatMap(([, list, from]) => (from === library ? list.split(',').map((name) => name.trim()) : []))
            .filter((name) => name && !name.startsWith('type '));
        const exported = jest.requireActual(library);
        expect(names.length).toBeGreaterThan(5);
        expect(names.filter((name) => exported[name] === undefined)).toEqual([]);
    },
);
