const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  globalThis.testServer.kill();
  await once(globalThis.testServer, 'exit');
  rmSync(process.env.TEST_SERVER_FOLDER, { recursive: true });
};
