import type { ReactElement } from 'react';
import { Screen, Vacancy } from '@/components/ui';

/** Takes the place of a screen whose record was deleted while it was open. */
export function RecordGone(): ReactElement {
  return (
    <Screen title="Installation">
      <Vacancy icon="trash-outline" title="This record was deleted" message="Go back to see the others." />
    </Screen>
  );
}
