// npm runs this at `npm pack` and when it installs from a git URL, which need the build. It also runs it at the end
// of an install in a checkout, which does not: `npm start` and `npm test` build what they use.
const { npm_command: command = '', INIT_CWD: typedIn = '' } = process.env;
const installsCheckout = ['install', 'ci'].includes(command) && typedIn.startsWith(process.cwd());
if (!installsCheckout) await import('./build.mjs');
