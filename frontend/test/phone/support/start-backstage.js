const { fork } = require('node:child_process');
const { once } = require('node:events');

/** The backend is an ES module with WebAssembly, which Jest's sandbox cannot hold, so it gets its own process. */
module.exports = async () => {
  globalThis.backstage = fork(require.resolve('./backstage.mjs'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [address] = await Promise.race([
    once(globalThis.backstage, 'message'),
    once(globalThis.backstage, 'exit'),
  ]);
  if (typeof address !== 'string') throw new Error('The test server did not start.');
  process.env.BACKSTAGE_URL = address;
};
