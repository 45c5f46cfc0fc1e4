// Type-checks every tsconfig.json. Each has its own libraries, so they cannot share one program.
import { globSync } from 'node:fs';
import { runNodeJobs } from './runNodeJobs.ts';

const configPaths = globSync('**/tsconfig.json', { exclude: ['**/node_modules'] });

await runNodeJobs(
  'node_modules/typescript/bin/tsc',
  configPaths.map((configPath) => ['--project', configPath]),
);
