import assert from 'node:assert/strict';

import { androidBytecodeMegabytes, firstScriptKilobytes, SIZE_BUDGETS } from '@/scripts/sizes';

function check(what: string, size: number, budget: number): void {
    console.log(`${what}: ${size} of ${budget}`);
    assert.ok(size > 0 && size <= budget, `${what} is missing or over its budget`);
}

/** Reads what `npm run build` and `npm run export:phones` wrote. */
async function main(): Promise<void> {
    check('The first web script, in kB', await firstScriptKilobytes('dist/web'), SIZE_BUDGETS.firstScriptKilobytes);
    if (process.argv.includes('--no-bytecode')) return;
    check('Android bytecode, in MB', await androidBytecodeMegabytes('dist/phones'), SIZE_BUDGETS.bytecodeMegabytes);
}

void main();
