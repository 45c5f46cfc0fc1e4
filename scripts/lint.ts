// Lints each workspace in its own process. Their type information together exceeds Node's heap limit.
import { globSync } from 'node:fs';
import { runNodeJobs } from './runNodeJobs.ts';

const workspaceJobs = globSync('{apps,packages}/*').map((directory) => [directory]);
const remainingFilesJob = ['.', '--ignore-pattern', '{apps,packages}/'];

await runNodeJobs(
  'node_modules/eslint/bin/eslint.js',
  [remainingFilesJob, ...workspaceJobs].map((args) => ['--max-warnings=0', ...args]),
);
