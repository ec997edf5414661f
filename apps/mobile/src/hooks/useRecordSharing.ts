import type { Installation, ShareLink } from '@fleetlog/shared';
import { failedWith } from '@fleetlog/sync';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { useState } from 'react';
import { Linking } from 'react-native';
import { linkHandover } from '@/services/link.service';
import { makePdf, print } from '@/services/print.service';
import { printoutOf } from '@/services/record-printout.service';
import { shareFile } from '@/services/share.service';
import { useTask } from './useTask';
import { useWorkspace } from './useWorkspace';

type Action = 'exportPdf' | 'email' | 'writeMessage' | 'makeLink' | 'passLinkOn';

/** What the last action left to tell or to offer. */
interface Outcome {
  absentPictures?: number;
  /** In a browser, the subject of the message that the user is to attach the PDF to. */
  unattachedSubject?: string;
  link?: ShareLink;
  isLinkPassedOn?: boolean;
}

interface RecordSharing {
  start: (action: Action) => void;
  running: Action | undefined;
  outcome: Outcome;
  error: string | undefined;
}

export function useRecordSharing(record: Installation): RecordSharing {
  const workspace = useWorkspace();
  const task = useTask();
  const [started, setStarted] = useState<Action>();
  const [outcome, setOutcome] = useState<Outcome>({});

  const actions: Record<Action, () => Promise<unknown>> = {
    async exportPdf() {
      const { absentPictures, ...printout } = await printoutOf(workspace, record);
      setOutcome({ absentPictures });
      return makePdf ? shareFile(await makePdf(printout)) : print(printout);
    },

    async email() {
      const { absentPictures, ...printout } = await printoutOf(workspace, record);
      const subject = printout.title;
      setOutcome({ absentPictures, unattachedSubject: makePdf ? undefined : subject });
      if (!makePdf) return print(printout);
      const pdf = await makePdf(printout);
      return (await isAvailableAsync()) ? composeAsync({ subject, attachments: [pdf.uri] }) : shareFile(pdf);
    },

    // In a browser `composeAsync` turns the subject's spaces into plus signs.
    writeMessage: () => Linking.openURL(`mailto:?subject=${encodeURIComponent(outcome.unattachedSubject ?? '')}`),

    async makeLink() {
      const { engine, api } = workspace;
      setOutcome({});
      // The link shows the server's copy.
      if (engine.state.fleet.isPending(record.id)) await engine.sync();
      const link = await api.createShareLink(record.id).catch((error: unknown) => {
        if (!failedWith(error, 'unreachable')) throw error;
        throw new Error('You have to be online to make a link. The PDF works without a connection.');
      });
      setOutcome({ link });
    },

    async passLinkOn() {
      if (outcome.link) await linkHandover.pass(outcome.link.url);
      setOutcome({ ...outcome, isLinkPassedOn: true });
    },
  };

  return {
    start: (action) =>
      task.run(() => {
        setStarted(action);
        return actions[action]();
      }),
    running: task.isBusy ? started : undefined,
    outcome,
    error: task.error,
  };
}
