import type { Installation } from '@fleetlog/shared';
import type { ReactElement } from 'react';
import { AppText, Button, Notice, Row } from '@/components/ui';
import { useRecordSharing } from '@/hooks/useRecordSharing';
import { linkHandover } from '@/services/link.service';
import { counted, momentOf } from '@/utils/wording';

export function RecordSharing({ record }: { record: Installation }): ReactElement {
  const { outcome, running, error, start } = useRecordSharing(record);
  const { link, absentPictures = 0, unattachedSubject, isLinkPassedOn } = outcome;
  const action = (name: Parameters<typeof start>[0]): { isBusy: boolean; onPress: () => void } => ({
    isBusy: running === name,
    onPress: () => start(name),
  });
  return (
    <>
      <Row wraps>
        <Button label="Export PDF" icon="document-text-outline" grows {...action('exportPdf')} />
        <Button label="E-mail" icon="mail-outline" grows {...action('email')} />
        <Button label="Share link" icon="link" grows {...action('makeLink')} />
      </Row>
      <Notice tone="danger" message={error} />
      {absentPictures > 0 && (
        <Notice
          tone="caution"
          message={`The PDF lacks ${counted(absentPictures, 'picture')} that this device has not received yet.`}
        />
      )}
      {unattachedSubject && (
        <Notice tone="info" message="A browser cannot attach files. Save the PDF, then attach it to your message.">
          <Button label="Write message" {...action('writeMessage')} />
        </Notice>
      )}
      {link && (
        <Notice tone="good" message={`Anyone with this link can read the record until ${momentOf(link.expiresAt)}.`}>
          <AppText kind="smallStrong" selectable>
            {link.url}
          </AppText>
          <Button
            label={linkHandover.label}
            icon={isLinkPassedOn ? 'checkmark' : linkHandover.icon}
            {...action('passLinkOn')}
          />
        </Notice>
      )}
    </>
  );
}
