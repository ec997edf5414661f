import type { ReactElement } from 'react';
import { Screen, Vacancy } from '@/components/ui';

/** Takes the place of a screen whose unit was deleted while it was open. */
export function UnitGone(): ReactElement {
  return (
    <Screen title="Unit">
      <Vacancy icon="trash-outline" title="This unit was deleted" message="Its code is free to link to another unit." />
    </Screen>
  );
}
