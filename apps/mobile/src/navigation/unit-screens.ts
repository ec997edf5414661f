import { LinkCodeScreen } from '@/screens/LinkCodeScreen';
import { SaveUnsentScreen } from '@/screens/SaveUnsentScreen';
import { ScanForFormScreen } from '@/screens/ScanForFormScreen';
import { ScanForUnitScreen } from '@/screens/ScanForUnitScreen';
import { UnitFormScreen } from '@/screens/UnitFormScreen';
import { UnitScreen } from '@/screens/UnitScreen';
import { UnknownCodeScreen } from '@/screens/UnknownCodeScreen';
import type { ScreensOf } from './routes';

export type UnitRoutes = {
  Unit: {
    unitId: string;
    /** The code that was linked to it a moment ago. */
    linkedCode?: string;
  };
  UnitForm: {
    unitId?: string;
    /** The code that the scanner did not know, which this form is to give a unit. */
    unknownCode?: string;
    /** Handed back by "Scan code". */
    scannedCode?: string;
  };
  UnknownCode: { value: string };
  LinkCode: { value: string };
  ScanForUnit: { unitId: string };
  ScanForForm: undefined;
  SaveUnsent: { workId: string };
};

export const unitScreens: ScreensOf<UnitRoutes> = {
  Unit: UnitScreen,
  UnitForm: UnitFormScreen,
  UnknownCode: UnknownCodeScreen,
  LinkCode: LinkCodeScreen,
  ScanForUnit: ScanForUnitScreen,
  ScanForForm: ScanForFormScreen,
  SaveUnsent: SaveUnsentScreen,
};
