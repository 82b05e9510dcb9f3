const { once } = require('node:events');

module.exports = async () => {
  globalThis.backstage.disconnect();
  await once(globalThis.backstage, 'exit');
};
