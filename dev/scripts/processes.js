const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const POLL_INTERVAL_MS = 200;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Starts the server's Python with `server/` and `dev/server/` importable. */
function spawnPython(args, { env, ...options } = {}) {
  if (!existsSync(PYTHON_PATH)) exitWithMessage('Install the server first: npm run install:server');
  const importPaths = ['server', 'dev/server'].map((name) => path.join(ROOT_DIRECTORY, name));
  return spawn(PYTHON_PATH, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PYTHONPATH: importPaths.join(path.delimiter), ...env },
    ...options,
  });
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

async function waitForHealth(apiUrl, child) {
  while (isRunning(child)) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  exitWithMessage('The API did not start; its reason is above.');
}

async function stopProcess(child) {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

/** Returns `port` if it is free, or any free port when it is 0. Rejects otherwise. */
async function probePort(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

function findChromium() {
  const names = 'chromium chromium-browser google-chrome';
  const found = spawnSync('which', names.split(' '), { encoding: 'utf8' }).stdout.split('\n')[0];
  return (
    process.env.CHROMIUM_PATH ||
    found ||
    exitWithMessage('Install Chromium, or set CHROMIUM_PATH to its executable.')
  );
}

module.exports = {
  ROOT_DIRECTORY,
  exitWithMessage,
  findChromium,
  probePort,
  spawnPython,
  stopProcess,
  waitForHealth,
};
