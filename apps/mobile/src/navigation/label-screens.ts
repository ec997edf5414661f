import type { ScreensOf } from './routes';

export type LabelRoutes = {
  Label: { unitId: string };
  LabelSheets: undefined;
};

export const labelScreens: Partial<ScreensOf<LabelRoutes>> = {};
