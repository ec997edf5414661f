import { findChromium } from './chromium.js';
import { exportApp } from './export-app.js';
import { installDebianPackages } from './debian.js';
import { run } from './run.js';

// The label tests print Chinese and Arabic names in the system's fonts.
installDebianPackages([
  'fonts-liberation',
  'fonts-noto-core',
  'fonts-noto-cjk',
  ...(findChromium() ? [] : ['chromium']),
]);
if (!findChromium()) run('npx playwright install --with-deps chromium');

run('npm run lint');
run('npm run types');
// Metro refuses here what only a browser could import. Hermes' compiler is not built for every machine.
exportApp('phone', '--platform ios --platform android --no-bytecode');
run('npx vitest run');
run('npx jest --config apps/mobile/jest.config.js');
run('npx playwright test');
