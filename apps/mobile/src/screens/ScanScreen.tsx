import type { Equipment } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { Scanner } from '@/components/qr/Scanner';
import { SyncTag } from '@/components/sync/SyncTag';
import { Screen } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useAppNavigation } from '@/navigation/routes';

export function ScanScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { engine } = useWorkspace();
  const openUnit = ({ id }: Equipment): void => navigation.navigate('Unit', { unitId: id });

  function openCode(value: string): void {
    const unit = engine.state.fleet.holderOf(value);
    if (unit) openUnit(unit);
    else navigation.navigate('UnknownCode', { value });
  }

  return (
    <Screen title="Scan QR" actions={<SyncTag />}>
      <Scanner onCode={openCode} onUnit={openUnit} />
    </Screen>
  );
}
