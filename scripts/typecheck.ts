// Type-checks every tsconfig.json. Each has its own libraries, so they cannot share one program.
import { spawnSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const compilerPath = fileURLToPath(import.meta.resolve('typescript/bin/tsc'));

for (const configPath of globSync('**/tsconfig.json', { exclude: ['**/node_modules'] })) {
  console.log(`tsc ${configPath}`);
  const { status } = spawnSync(process.execPath, [compilerPath, '--project', configPath], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exitCode = 1;
}
