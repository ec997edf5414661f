import type { TeamUser } from '../ports';

/** Units load first and are given up last: they are all that a scan needs. */
export const SHELVES = ['units', 'history'] as const;
export type Shelf = (typeof SHELVES)[number];

const ANY_SEGMENT = /^fleetlog\/[^/]+\/[^/]+\/cache\//;

/** Where one user's data lies in the device's store. The server's address plays no part. */
export class StorageKeys {
  readonly format: string;
  readonly manifest: string;
  readonly journal: string;
  readonly attempts: string;
  readonly segments: string;
  readonly outbox: string;
  readonly captures: string;

  constructor({ teamId, id }: Pick<TeamUser, 'teamId' | 'id'>) {
    const root = `fleetlog/${teamId}/${id}`;
    this.format = `${root}/format`;
    this.manifest = `${root}/manifest`;
    this.journal = `${root}/journal`;
    this.attempts = `${root}/attempts`;
    this.segments = `${root}/cache/`;
    this.outbox = `${root}/outbox/`;
    this.captures = `${root}/captures/`;
  }

  isAnotherUsersCache(key: string): boolean {
    return ANY_SEGMENT.test(key) && !key.startsWith(this.segments);
  }
}
