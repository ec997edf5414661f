import type { EngineState, Fleet, SyncStatus } from '@fleetlog/sync';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Workspace } from '@/services/workspace.service';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in team member.');
  return workspace;
}

export function useEngineState<Slice>(select: (state: EngineState) => Slice): Slice {
  return useStore(useWorkspace().engine.store, select);
}

/** A new value whenever a row changes, so it can key a `useMemo`. */
export function useFleet(): Fleet {
  return useEngineState((state) => state.fleet);
}

export function useSyncStatus(): SyncStatus {
  return useEngineState(useShallow((state) => state.status));
}
