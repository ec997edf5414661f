#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { resetRequestSchema } from '@fleetlog/shared';
import { Command } from 'commander';
import { createResetLink, RESET_LINK_MINUTES } from '../accounts/reset';
import { backUp } from '../database/backup';
import { existingDatabaseFile, openDatabase } from '../database/open';
import { startServer } from '../server';
import { localUrl, readSettings } from '../settings';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT          port to listen on; 0 takes any free one (4000)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      folder of the embedded database (./data)
  MEDIA_DIR     folder of photos and videos (DATA_DIR/media)
  PUBLIC_URL    the address that share and reset links start with
  DATABASE_URL  PostgreSQL, in place of the embedded database
  SMTP_URL      mail server for reset links
  MAIL_FROM     sender of that mail
  TRUST_PROXY   addresses or subnets of your reverse proxies`;

function fail(error: Error): void {
  console.error(`fleetlog: ${error.message}`);
  process.exitCode = 1;
}

async function serve(): Promise<void> {
  const webDir = fileURLToPath(new URL('./web/', import.meta.url));
  const server = await startServer({ ...readSettings(process.env), webDir: existsSync(webDir) ? webDir : undefined });
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void (closing ??= server.close().catch(fail)));
  console.log(`Fleet Installation Log is ready at ${server.url}`);
}

async function printResetLink(typed: string): Promise<void> {
  const settings = readSettings(process.env);
  const email = resetRequestSchema.shape.email.safeParse(typed).data;
  if (!email) throw new Error(`${JSON.stringify(typed)} is not an e-mail address.`);
  if (!settings.databaseUrl) existingDatabaseFile(settings.dataDir);
  const database = await openDatabase(settings);
  const siteUrl = settings.publicUrl ?? localUrl(settings);
  const link = await createResetLink(database, siteUrl, email).finally(() => database.destroy());
  if (!link) throw new Error(`No account has the address ${email}.`);
  console.log(link);
}

async function backUpTo(folder: string): Promise<void> {
  await backUp(readSettings(process.env), folder);
  console.log(`Backed up to ${folder}. To restore, serve a copy of it as DATA_DIR.`);
}

const program = new Command('fleetlog')
  .description('The Fleet Installation Log server.')
  .addHelpText('afterAll', SETTINGS_HELP);
program.command('serve').description('serve the API and the app').action(serve);
program
  .command('reset-link <email>')
  .description(`print a link that sets a new password, once, within ${RESET_LINK_MINUTES} minutes`)
  .action(printResetLink);
program
  .command('backup <folder>')
  .description('copy the embedded database and the media, while serving or not')
  .action(backUpTo);

await program.parseAsync().catch(fail);
