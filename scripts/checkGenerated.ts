import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', '*/generated/*'];

function readGeneratedFiles(): Map<string, string> {
  const listing = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...GENERATED_PATHS],
    { encoding: 'utf8' },
  );
  return new Map(
    listing
      .trim()
      .split('\n')
      .map(path => [path, readFileSync(path, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => previousFiles.get(path) !== content)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(
    `These generated files were stale and have been rewritten: ${stalePaths.join(', ')}`,
  );
  process.exit(1);
}
