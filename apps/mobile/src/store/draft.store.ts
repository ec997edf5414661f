import { systemClock, type Cancel } from '@fleetlog/sync';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { RecordRoutes } from '@/navigation/record-screens';
import { keepShot } from '@/services/capture.service';
import type { Workspace } from '@/services/workspace.service';
import { RecordDraft } from '@/utils/record-draft';

/** The record in the editor, which the camera's screen adds to as well. */
export const useOpenDraft = create<{ draft?: RecordDraft }>(() => ({}));

/** Returns the way to close it, which stores what is left and lets it be pushed. */
export function openDraft(workspace: Workspace, subject: RecordRoutes['RecordEditor']): Cancel {
  const { engine } = workspace;
  const isNew = 'unitId' in subject;
  const draft = new RecordDraft({
    record: isNew ? engine.records.start(subject.unitId) : engine.records.open(subject.recordId),
    isNew,
    keepShot: (shot) => keepShot(workspace, shot),
    onAttached: () => void engine.sync(),
    now: () => systemClock.now(),
  });
  // The system may end an app in the background without warning.
  const appState = AppState.addEventListener('change', () => void draft.flush());
  useOpenDraft.setState({ draft });
  return () => {
    appState.remove();
    useOpenDraft.setState({ draft: undefined });
    void draft.close();
  };
}
