import type { MediaKind, Step } from '@fleetlog/shared';
import { CaptureScreen } from '@/screens/CaptureScreen';
import { MoveRecordScreen } from '@/screens/MoveRecordScreen';
import { RecordEditorScreen } from '@/screens/RecordEditorScreen';
import { RecordScreen } from '@/screens/RecordScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import type { ScreensOf } from './routes';

export type RecordRoutes = {
  Record: { recordId: string };
  RecordEditor: { unitId: string } | { recordId: string };
  /** Adds to a step of the record that is open in the editor beneath it. */
  Capture: { stepId: string; kind: MediaKind };
  Viewer: { steps: Step[]; mediaId: string };
  MoveRecord: { recordId: string };
};

export const recordScreens: ScreensOf<RecordRoutes> = {
  Record: RecordScreen,
  RecordEditor: RecordEditorScreen,
  Capture: CaptureScreen,
  Viewer: ViewerScreen,
  MoveRecord: MoveRecordScreen,
};
