import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';

const OUTPUT_DIRECTORY = 'src/assets/generated';

interface LicenceEntry {
  id: string;
  licence: string;
  text: string;
}

/** Joins hard-wrapped lines, so that the text wraps at the width of the phone. */
function readLicenceText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageLicence(packageName: string): LicenceEntry {
  const directory = join('node_modules', packageName);
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory)
    .sort()
    .find(name => /^licen[sc]e/i.test(name));
  return {
    id: packageName,
    licence: license,
    text: fileName ? readLicenceText(join(directory, fileName)) : license,
  };
}

const licences = [
  { id: 'Cairo', licence: 'OFL-1.1', text: readLicenceText('src/assets/fonts/OFL.txt') },
  ...Object.keys(manifest.dependencies).map(readPackageLicence),
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/about.json`,
  `${JSON.stringify({ version: manifest.version, licences }, null, 2)}\n`,
);
