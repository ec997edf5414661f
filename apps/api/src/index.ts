export { backUp } from './database/backup';
export { openDatabase, openMemoryDatabase } from './database/open';
export { buildApp } from './http/app';
export { startServer, type RunningServer } from './server';
export { readSettings, type Settings } from './settings';
export { anyPassword, startStandIn, type StandIn } from './stand-in/stand-in';
