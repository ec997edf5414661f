import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { LikelyUnits } from '@/components/qr/LikelyUnits';
import { ServerCheck } from '@/components/qr/ServerCheck';
import { AppText, Button, Notice, Panel, Screen } from '@/components/ui';
import { useLinkUnknownCode } from '@/hooks/useLinkUnknownCode';
import { useEngineState, useFleet } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { shownCode } from '@/utils/shown-code';

export function UnknownCodeScreen({ navigation, route }: ScreenProps<'UnknownCode'>): ReactElement {
  const { value } = route.params;
  const fleet = useFleet();
  const outcome = useMemo(() => fleet.resolve(value), [fleet, value]);
  const unitsComplete = useEngineState(({ status }) => status.unitsComplete);
  const { linkTo, isLinking, error } = useLinkUnknownCode(value);

  const knownUnitId = useIsFocused() && !isLinking && outcome.kind === 'known' ? outcome.unit.id : undefined;
  useEffect(() => {
    if (knownUnitId) navigation.replace('Unit', { unitId: knownUnitId });
  }, [knownUnitId, navigation]);

  return (
    <Screen
      title="Unknown code"
      footer={
        <>
          <Notice tone="danger" message={error} />
          <Button
            label="Link to existing unit"
            kind={fleet.unitCount > 0 ? 'main' : 'plain'}
            icon="link"
            onPress={() => navigation.navigate('LinkCode', { value })}
          />
          {unitsComplete && (
            <Button
              label="Create unit with this code"
              kind={fleet.unitCount > 0 ? 'plain' : 'main'}
              icon="add"
              onPress={() => navigation.navigate('UnitForm', { unknownCode: value })}
            />
          )}
          <Button label="Scan again" kind="quiet" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Panel glows>
        <AppText kind="subheading" selectable>
          {shownCode(value)}
        </AppText>
      </Panel>
      {outcome.kind === 'unknown' && <LikelyUnits likely={outcome.likely} onLink={linkTo} />}
      <ServerCheck />
    </Screen>
  );
}
