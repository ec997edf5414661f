import type { Equipment } from '@fleetlog/shared';
import type { CodeDispute } from '@fleetlog/sync';
import type { ReactElement } from 'react';
import { UnitRow } from '@/components/equipment/UnitRow';
import { AppText, Button, Notice, Row } from '@/components/ui';
import { useSetCode } from '@/hooks/useSetCode';
import type { Task } from '@/hooks/useTask';
import { useFleet, useWorkspace } from '@/hooks/useWorkspace';
import { useAppNavigation } from '@/navigation/routes';
import { ask } from '@/store/question.store';
import { shownCode } from '@/utils/shown-code';
import { counted } from '@/utils/wording';

interface Props {
  unit: Equipment;
  /** The screen's, since a dispute that is settled takes its own notice away. */
  task: Task;
}

/** What two phones disagreed on, in front of whoever next stands at the machine. */
export function CodeDisputes(props: Props): ReactElement[] {
  return useFleet()
    .disputesOf(props.unit)
    .map(({ holder, ...claim }) => {
      const key = claim.claimant.id + claim.value;
      return holder ? (
        <SameMachine key={key} {...props} {...claim} holder={holder} />
      ) : (
        <SpareCode key={key} {...props} {...claim} />
      );
    });
}

function SameMachine({
  unit,
  task,
  value,
  claimant,
  holder,
}: Props & CodeDispute & { holder: Equipment }): ReactElement {
  const navigation = useAppNavigation();
  const { engine } = useWorkspace();
  const fleet = useFleet();
  const other = unit.id === holder.id ? claimant : holder;

  async function keepApart(): Promise<void> {
    await engine.units.dismissRefusedCode(claimant.id, value);
    const wantsLabel = await ask({
      title: 'It needs its own label',
      message: `${claimant.name} now wears a label that opens ${holder.name}. Cover that label with a new one.`,
      yes: claimant.qrValue === null ? 'Generate code' : 'Print label',
      no: 'Later',
    });
    if (!wantsLabel) return;
    await engine.units.generateCodes([claimant.id]);
    navigation.navigate('Label', { unitId: claimant.id });
  }

  async function combine(): Promise<void> {
    const records = counted(fleet.recordCount(claimant.id), 'record');
    const message = `${claimant.name} will be deleted, and its ${records} will move to ${holder.name}. This cannot be undone.`;
    if (await ask({ title: 'Combine these units?', message, yes: 'Combine units' }))
      await engine.units.combine(claimant.id, holder.id);
  }

  return (
    <Notice
      tone="caution"
      title="Same machine?"
      message={`One code was linked to two units. It opens ${holder.name}. The other unit may hold more of this machine's history.`}
    >
      <UnitRow
        unit={other}
        note={counted(fleet.recordCount(other.id), 'record')}
        onPress={() => navigation.push('Unit', { unitId: other.id })}
      />
      <Row wraps>
        <Button label="Different machines" grows onPress={() => task.run(keepApart)} />
        {fleet.isAdmin && <Button label="Combine units" grows onPress={() => task.run(combine)} />}
      </Row>
      {!fleet.isAdmin && <AppText kind="small">If they are one machine, an admin can combine them.</AppText>}
    </Notice>
  );
}

function SpareCode({ unit, task, value }: Props & { value: string }): ReactElement {
  const { engine } = useWorkspace();
  const setCode = useSetCode();
  return (
    <Notice
      tone="caution"
      title="Another label may be on this machine"
      message={`Someone also linked ${shownCode(value)} to this unit, but another change came first. That code opens nothing now.`}
    >
      <Row wraps>
        <Button label="Replace code" grows onPress={() => task.run(() => setCode(unit, value))} />
        <Button label="Dismiss" grows onPress={() => task.run(() => engine.units.dismissRefusedCode(unit.id, value))} />
      </Row>
    </Notice>
  );
}
