// `npm run dev`: the API, the worker, the widget's build and Expo.
// With --fake, the in-memory API replaces all but Expo.
const { spawn } = require('node:child_process');
const { networkInterfaces } = require('node:os');
const path = require('node:path');

const {
  exitWithMessage,
  probePort,
  ROOT_DIRECTORY,
  spawnPython,
  stopProcess,
  waitForHealth,
} = require('./processes');

const appPort = Number(process.env.PORT ?? 8081);
const apiPort = appPort + 1;
const isFake = process.argv.includes('--fake');

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

function spawnApi() {
  // All interfaces, so that a phone on the same network can connect.
  const listenArgs = ['--host=0.0.0.0', `--port=${apiPort}`];
  const args = isFake
    ? ['uvicorn', '--factory', 'gatehouse_dev.fake_api.app:create_fake_app', '--log-level=warning']
    : ['gatehouse_dev', 'serve', '--demo', `--public-host=${findLanAddress()}`];
  return spawnPython(['-m', ...args, ...listenArgs]);
}

/** Rebuilds the script that the API serves whenever the widget's source changes. */
function spawnWidgetBuild() {
  const vitePath = path.join(path.dirname(require.resolve('vite/package.json')), 'bin/vite.js');
  return spawn(process.execPath, [vitePath, 'build', '--watch', '--logLevel=warn'], {
    cwd: path.join(ROOT_DIRECTORY, 'widget'),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function main() {
  for (const port of [appPort, apiPort]) {
    await probePort(port).catch(() =>
      exitWithMessage(`Port ${port} is in use. Set PORT to another.`),
    );
  }
  const children = [];
  const stopAll = () => Promise.all(children.map(stopProcess)).then(() => process.exit());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

  children.push(spawnApi());
  await waitForHealth(`http://127.0.0.1:${apiPort}`, children[0]);
  console.log(`App: http://localhost:${appPort}\nAPI: http://localhost:${apiPort}`);
  if (isFake) {
    console.log(`Any e-mail and code sign in. Switches: http://localhost:${apiPort}/dev/switches`);
  }

  if (!isFake) children.push(spawnWidgetBuild());

  const expoArgs = [require.resolve('expo/bin/cli'), 'start', './dev', `--port=${appPort}`];
  const env = { EXPO_OFFLINE: '1', ...process.env };
  children.push(spawn(process.execPath, expoArgs, { cwd: ROOT_DIRECTORY, stdio: 'inherit', env }));
  for (const child of children) child.on('exit', stopAll);
}

void main();
