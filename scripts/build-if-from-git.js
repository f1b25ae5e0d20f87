// An install from a git URL runs `prepare` and no `prepack`, and must end up with a build. A developer's install need not.
if (process.env._PACOTE_NO_PREPARE_)
  require('node:child_process').execSync('npm run build', { stdio: 'inherit' });
