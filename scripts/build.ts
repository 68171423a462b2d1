import { buildServer } from '@/scripts/buildServer';
import { addCompileHints } from '@/scripts/compileHint';
import { makeInstallable } from '@/scripts/installableWeb';
import { precompress } from '@/scripts/precompress';
import { runExpo } from '@/scripts/runExpo';

const WEB_ROOT = 'dist/web';

async function build(): Promise<void> {
    await Promise.all([buildServer(), runExpo(['export', '--platform', 'web', '--output-dir', WEB_ROOT])]);
    await addCompileHints(WEB_ROOT);
    await makeInstallable(WEB_ROOT);
    await precompress(WEB_ROOT);
}

void build();
