import { CODE_REFUSALS, readCode, type Equipment } from '@fleetlog/shared';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useScanner } from '@/hooks/useScanner';
import { FragmentMatches } from './FragmentMatches';
import { SeveralCodes } from './SeveralCodes';
import { TypedCode } from './TypedCode';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** Takes the value as it is stored. Scanning rests until it has finished. */
  onCode: (value: string) => void | Promise<void>;
  /** With this, typing part of a code offers the units that it could belong to. */
  onUnit?: (unit: Equipment) => void;
}

/** Every way to give the app a code: camera, photo, keyboard and hand-held scanner. */
export function Scanner({ onCode, onUnit }: Props): ReactElement {
  const scanner = useScanner(onCode);
  const [typed, setTyped] = useState<{ text: string; error?: string }>({ text: '' });
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  function find(): void {
    const reading = readCode(typed.text);
    if (reading.kind === 'refused')
      return setTyped({ text: typed.text.trimEnd(), error: CODE_REFUSALS[reading.reason] });
    setTyped({ text: '' });
    scanner.choose(reading.value);
  }

  return (
    <>
      <Viewfinder
        isOn={isFocused && isForeground}
        isShrunk={typed.text !== '' || scanner.several.length > 0}
        onRestart={scanner.onRestart}
        onRepeat={scanner.repeat}
        onLook={scanner.onLook}
      />
      <Notice tone="danger" message={scanner.problem} />
      {scanner.several.length > 0 && (
        <SeveralCodes values={scanner.several} onChoose={scanner.choose} onDismiss={scanner.dismissSeveral} />
      )}
      <TypedCode text={typed.text} error={typed.error} onChange={(text) => setTyped({ text })} onFind={find} />
      {onUnit && (
        <FragmentMatches
          text={typed.text}
          onChoose={(unit) => {
            setTyped({ text: '' });
            onUnit(unit);
          }}
        />
      )}
      <Button label="Scan from a photo" icon="image-outline" onPress={() => void scanner.readPhoto()} />
    </>
  );
}
