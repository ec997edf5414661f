import type { ReactElement } from 'react';
import { Scanner } from '@/components/qr/Scanner';
import { Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

export function ScanForFormScreen({ navigation }: ScreenProps<'ScanForForm'>): ReactElement {
  return (
    <Screen title="Scan its code" exit="Close">
      <Scanner onCode={(scannedCode) => navigation.popTo('UnitForm', { scannedCode }, { merge: true })} />
    </Screen>
  );
}
