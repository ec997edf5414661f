import { BlankLabelsScreen } from '@/screens/BlankLabelsScreen';
import { LabelScreen } from '@/screens/LabelScreen';
import { LabelSheetsScreen } from '@/screens/LabelSheetsScreen';
import type { ScreensOf } from './routes';

export type LabelRoutes = {
  Label: { unitId: string };
  LabelSheets: undefined;
  BlankLabels: undefined;
};

export const labelScreens: ScreensOf<LabelRoutes> = {
  Label: LabelScreen,
  LabelSheets: LabelSheetsScreen,
  BlankLabels: BlankLabelsScreen,
};
