// npm runs `prepare` after every install in a checkout, which needs no build, and whenever it makes
// a package of one: for `npm pack`, or to install from git, which gets no `prepack`. Only then does
// it set npm_package_resolved.
import { execSync } from 'node:child_process';

if (process.env.npm_package_resolved) {
  execSync('npm run build', {
    // The build's own install must not build again, and is local under `npm install --global`.
    env: { ...process.env, npm_package_resolved: undefined, npm_config_global: 'false' },
    // `npm pack` prints the tarball's name on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
