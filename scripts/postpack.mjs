// Undoes what prepare.mjs took out of package.json for the tarball.
import { existsSync, renameSync } from 'node:fs';

if (existsSync('dist/package.whole.json')) renameSync('dist/package.whole.json', 'package.json');
