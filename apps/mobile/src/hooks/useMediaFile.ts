import type { Media } from '@fleetlog/shared';
import { useCallback, useEffect, useState } from 'react';
import type { FileAddress } from '@/services/files.types';
import { smallPictureIdOf } from '@/utils/small-picture';
import { useWorkspace } from './useWorkspace';

type MediaFile = { kind: 'loading' } | { kind: 'absent'; retry: () => void } | ({ kind: 'ready' } & FileAddress);

const LOADING: MediaFile = { kind: 'loading' };

/** A file that cannot be had now is looked for again after each sync that succeeds. */
function useFile(
  id: string | undefined,
  fetchIt: (signal: AbortSignal) => Promise<FileAddress | undefined>,
): MediaFile {
  const { files, engine } = useWorkspace();
  const [file, setFile] = useState(LOADING);

  useEffect(() => {
    if (id === undefined) return;
    const unmounted = new AbortController();
    let release: (() => void) | undefined;

    const load = async (): Promise<void> => {
      const address = await files
        .addressOf(id)
        .then((kept) => kept ?? fetchIt(unmounted.signal))
        .catch(() => undefined);
      if (unmounted.signal.aborted) return address?.release?.();
      release = address
        ? address.release
        : engine.store.subscribe((now, before) => now.status.lastSyncedAt !== before.status.lastSyncedAt && retry());
      setFile(address ? { kind: 'ready', ...address } : { kind: 'absent', retry });
    };
    const retry = (): void => {
      release?.();
      setFile(LOADING);
      void load();
    };

    void load();
    return () => {
      unmounted.abort();
      release?.();
    };
  }, [id, files, engine, fetchIt]);

  return file;
}

/** The address of an item's small picture, once it is on this device. */
export function useSmallPicture(media: Media): string | undefined {
  const { files, engine } = useWorkspace();
  const id = smallPictureIdOf(media);
  const fetchIt = useCallback(
    async () => (id && (await engine.ensureSmallPicture(id)) ? files.addressOf(id) : undefined),
    [id, files, engine],
  );
  const file = useFile(id, fetchIt);
  return file.kind === 'ready' ? file.uri : undefined;
}

/** This device's own copy if it has one, or else the server's. */
export function useFullFile({ id, kind }: Media): MediaFile {
  const { files, api } = useWorkspace();
  const fetchIt = useCallback(
    (signal: AbortSignal) => files.borrow({ id, kind }, api.fileSource(id), signal),
    [id, kind, files, api],
  );
  return useFile(id, fetchIt);
}
