import type { FileStore, TeamUser } from '@fleetlog/sync';

export type MediaFiles = FileStore;

export type OpenMediaFiles = (user: TeamUser) => MediaFiles;
