import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageLicense(name: string): LicenseEntry {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /licen[cs]e/i.test(entry));
  const text = fileName ? readLicenseText(path.join(directory, fileName)) : manifest.homepage;
  return { name, license: manifest.license, text };
}

const entries: LicenseEntry[] = [
  {
    name: 'Pretendard',
    license: 'OFL-1.1',
    text: readLicenseText(path.join(ROOT_DIRECTORY, 'assets/fonts/LICENSE.txt')),
  },
  ...Object.keys(dependencies).sort().map(readPackageLicense),
];
writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/licenses.generated.json'),
  `${JSON.stringify(entries, null, 2)}\n`,
);
