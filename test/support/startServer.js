const { probePort, spawnPython, waitForHealth } = require('../../dev/scripts/processes');

/** Starts one API and worker, on a temporary database, for all screen tests. */
module.exports = async function startServer() {
  const port = await probePort(0);
  globalThis.serverProcess = spawnPython(
    ['-m', 'gatehouse_dev', 'serve', '--temporary', `--port=${port}`],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.env.TEST_API_URL = `http://127.0.0.1:${port}`;
  await waitForHealth(process.env.TEST_API_URL, globalThis.serverProcess);
};
