import type { ScreensOf } from './routes';

export type RecordRoutes = {
  Record: { recordId: string };
  RecordEditor: { unitId: string } | { recordId: string };
};

export const recordScreens: Partial<ScreensOf<RecordRoutes>> = {};
