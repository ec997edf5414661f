// Apart from `npm test`, since each install compiles SQLite. It installs the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { startProcess } from '../../bench/harness/process.ts';
import { launchOptions } from '../../scripts/chromium.js';
import { ROOT } from '../../scripts/run.js';
import { Device } from '../support/device.ts';
import { Member } from '../support/team.ts';

function npm(cwd, ...words) {
  return execFileSync('npm', words, { cwd, encoding: 'utf8', env: { ...process.env, JOBS: 'max' } });
}

const SOURCES = {
  'a tarball from npm pack': (folder) =>
    join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder).trim().split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [source, locate] of Object.entries(SOURCES)) {
  test(`${source} gives a fleetlog command that serves the whole app outside the checkout`, async (context) => {
    const folder = mkdtempSync(join(tmpdir(), 'fleetlog-install-'));
    context.after(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--loglevel=error', locate(folder));

    const fleetlog = join(folder, 'node_modules/.bin/fleetlog');
    const server = await startProcess([fleetlog, 'serve']);
    context.after(() => server.stop());
    const admin = await Member.foundTeam(server.address);
    await admin.addUnit({ name: 'Loader 7', qrValue: 'TAG-7' });

    const browser = await chromium.launch(launchOptions());
    context.after(() => browser.close());
    const phone = await Device.open(browser, server.address);
    await phone.signIn(admin);
    await phone.scan('TAG-7');
    await phone.heading('Loader 7').waitFor();
    assert.deepEqual(phone.faults, []);

    const env = { PATH: process.env.PATH, DATA_DIR: server.dataDir, PUBLIC_URL: server.address };
    const run = (...words) => execFileSync(fleetlog, words, { cwd: folder, env, encoding: 'utf8' });
    assert.match(run('--help'), /serve.*reset-link.*backup/s);
    assert.equal((await fetch(run('reset-link', admin.user.email))).status, 200);
    run('backup', 'copy');
    assert.ok(existsSync(join(folder, 'copy')));
  });
}
