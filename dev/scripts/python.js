// Runs the server's Python for the npm scripts: `node dev/scripts/python.js -m pytest`.
const { spawnPython } = require('./processes');

const child = spawnPython(process.argv.slice(2), { cwd: process.cwd() });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
