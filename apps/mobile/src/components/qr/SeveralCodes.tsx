import type { ReactElement } from 'react';
import { UnitRow } from '@/components/equipment/UnitRow';
import { AppText, Button, Fill, PanelButton, Section } from '@/components/ui';
import { useFleet } from '@/hooks/useWorkspace';
import { shownCode } from '@/utils/shown-code';

interface Props {
  values: string[];
  onChoose: (value: string) => void;
  onDismiss: () => void;
}

export function SeveralCodes({ values, onChoose, onDismiss }: Props): ReactElement {
  const fleet = useFleet();
  return (
    <Section title="Several codes. Which one?">
      {values.map((value) => {
        const unit = fleet.holderOf(value);
        const choose = (): void => onChoose(value);
        if (unit) return <UnitRow key={value} unit={unit} note={shownCode(value)} onPress={choose} />;
        return (
          <PanelButton key={value} label={`${shownCode(value)}, not linked`} onPress={choose}>
            <Fill>
              <AppText kind="subheading" numberOfLines={3}>
                {shownCode(value)}
              </AppText>
              <AppText ink="inkSoft">Not linked to a unit</AppText>
            </Fill>
          </PanelButton>
        );
      })}
      <Button label="Scan again" onPress={onDismiss} />
    </Section>
  );
}
