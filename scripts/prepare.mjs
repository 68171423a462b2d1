// npm runs this after every install in the checkout and before every pack, and only a pack needs the build.
// It is plain JavaScript because it can run before tsx is installed.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { basename } from 'node:path';

const npm = (command) => execSync(`npm ${command}`, { stdio: 'inherit' });

// For a git URL npm installs the tools in a temporary clone, with the second variable set, and then packs the clone.
const isPacking = process.env.npm_package_resolved && !process.env._PACOTE_NO_PREPARE_;

if (isPacking) {
    if (basename(process.cwd()).startsWith('git-clone') && !existsSync('node_modules')) {
        // npm passes --global on to that install, which then skips the tools and links to the clone it will delete.
        npm('ci --global=false --prefix . --include=dev --ignore-scripts');
        npm('install --global --install-links --ignore-scripts .');
    }
    npm('run build --global=false --prefix .');
}
