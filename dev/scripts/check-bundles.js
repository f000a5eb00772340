// Fails if the source maps of the production export list a file from dev/ or test/.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { exitWithMessage } = require('./processes');

const directory = process.argv[2];
const mapPaths = readdirSync(directory, { recursive: true }).filter((name) =>
  name.endsWith('.map'),
);

for (const platform of ['ios', 'android', 'web']) {
  const sources = mapPaths
    .filter((mapPath) => mapPath.split(path.sep).includes(platform))
    .flatMap((mapPath) => JSON.parse(readFileSync(path.join(directory, mapPath), 'utf8')).sources);
  if (!sources.includes('/src/app/App.tsx'))
    exitWithMessage(`No ${platform} bundle in ${directory}`);
  const forbidden = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (forbidden.length > 0)
    exitWithMessage(`The ${platform} bundle contains ${forbidden.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
