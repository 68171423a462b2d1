// npm runs this after every install in the checkout and before every pack, and only a pack needs the build.
// It is plain JavaScript because it can run where tsx is not installed.
import { execSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { basename } from 'node:path';

// For a git URL npm installs the tools in a temporary clone, with the second variable set, and then packs the clone.
const isPacking = process.env.npm_package_resolved && !process.env._PACOTE_NO_PREPARE_;

if (isPacking) {
    // npm passes --global on to that install, which then skips the tools and links to the clone it will delete.
    if (process.env.npm_config_global && basename(process.cwd()).startsWith('git-clone')) {
        console.error('npm cannot build a git URL under --global. Run "npm pack <url>" and install that file.');
        process.exit(1);
    }
    execSync('npm run build --global=false --prefix .', { stdio: 'inherit' });

    // Expo's prebuild insists on these as dependencies, but a tarball holds the app already built.
    // `postpack` puts them back. A git install has read the list by now, so it gets them all the same.
    if (process.env.npm_command === 'pack' && !basename(process.cwd()).startsWith('git-clone')) {
        copyFileSync('package.json', 'dist/package.whole.json');
        execSync('npm pkg delete dependencies.expo dependencies.react dependencies.react-native');
    }
}
