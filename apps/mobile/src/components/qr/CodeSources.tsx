import type { ReactElement } from 'react';
import { Button, Row } from '@/components/ui';

export function CodeSources({ onGenerate, onScan }: { onGenerate: () => void; onScan: () => void }): ReactElement {
  return (
    <Row wraps>
      <Button label="Generate code" icon="qr-code-outline" grows onPress={onGenerate} />
      <Button label="Scan code" icon="scan-outline" grows onPress={onScan} />
    </Row>
  );
}
