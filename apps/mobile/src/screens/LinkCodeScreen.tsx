import type { Equipment } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { UnitBrowser } from '@/components/equipment/UnitBrowser';
import { AppText, Notice, Screen } from '@/components/ui';
import { useLinkUnknownCode } from '@/hooks/useLinkUnknownCode';
import type { ScreenProps } from '@/navigation/routes';
import { shownCode } from '@/utils/shown-code';

function serialNumberOf({ serialNumber }: Equipment): string | undefined {
  return serialNumber ? `Serial number ${serialNumber}` : undefined;
}

export function LinkCodeScreen({ route }: ScreenProps<'LinkCode'>): ReactElement {
  const { linkTo, error } = useLinkUnknownCode(route.params.value);
  return (
    <Screen title="Which unit is it on?" scrolls={false}>
      <AppText kind="small" ink="inkSoft" numberOfLines={1}>
        {shownCode(route.params.value)}
      </AppText>
      <Notice tone="danger" message={error} />
      <UnitBrowser onChoose={linkTo} noteOf={serialNumberOf} />
    </Screen>
  );
}
