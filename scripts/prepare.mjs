// npm runs `prepare` after every install in a checkout, which needs no build, and whenever it makes
// a package of one: for `npm pack`, or to install from git, which gets no `prepack`. Only then does
// it set npm_package_resolved.
import { execSync } from 'node:child_process';

const { npm_package_resolved: packedFrom, ...env } = process.env;

if (packedFrom) {
  execSync('npm run build', {
    // The build's own install is local, also under `npm install --global`.
    env: { ...env, npm_config_global: 'false' },
    // `npm pack` prints the tarball's name on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
