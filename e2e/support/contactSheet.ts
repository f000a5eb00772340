import { existsSync, readdirSync, writeFileSync } from 'node:fs';

import { SCREENSHOT_DIRECTORY } from './screenshots';

function renderSection(projectName) {
  const figures = readdirSync(`${SCREENSHOT_DIRECTORY}/${projectName}`).map(
    (file) =>
      `<figure><img loading="lazy" src="${projectName}/${file}"><figcaption>${file}</figcaption></figure>`,
  );
  return `<h2>${projectName}</h2>${figures.join('')}`;
}

export default function writeContactSheet() {
  if (!existsSync(SCREENSHOT_DIRECTORY)) return;
  const projectNames = readdirSync(SCREENSHOT_DIRECTORY).filter((name) => !name.includes('.'));
  const style =
    'body{background:#2b2b36;color:#fff;font:13px system-ui}figure{display:inline-block;margin:8px}img{height:560px;border-radius:16px}';
  const path = `${SCREENSHOT_DIRECTORY}/index.html`;
  writeFileSync(
    path,
    `<!doctype html><title>Gatehouse screens</title><style>${style}</style>${projectNames.map(renderSection).join('')}`,
  );
  console.log(`Contact sheet: ${path}`);
}
