import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs one of the project's own command lines, and ends this process if it fails. */
export function run(commandLine, { cwd = ROOT, env } = {}) {
  const { status } = spawnSync(commandLine, { cwd, env: { ...process.env, ...env }, stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(status ?? 1);
}
