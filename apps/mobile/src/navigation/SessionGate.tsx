import type { ReactElement } from 'react';
import { Button, Page, Vacancy } from '@/components/ui';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { ChooseTeamScreen } from '@/screens/ChooseTeamScreen';
import { startSession, useSession } from '@/store/session.store';
import { AccountFlow } from './AccountFlow';
import { AppNavigator } from './AppNavigator';

export function SessionGate(): ReactElement | null {
  const session = useSession();
  switch (session.stage) {
    case 'starting':
      return null;
    case 'open-elsewhere':
      return (
        <Page isCentered>
          <Vacancy
            icon="browsers-outline"
            title="Open in another tab"
            message="One tab at a time keeps your work safe. Close the other tab, and this one carries on."
          />
        </Page>
      );
    case 'broken':
      return (
        <Page isCentered>
          <Vacancy icon="alert-circle-outline" title="The app could not start" message={session.reason}>
            <Button label="Try again" kind="main" onPress={() => void startSession()} />
          </Vacancy>
        </Page>
      );
    case 'signed-out':
      return <AccountFlow notice={session.notice} />;
    case 'teamless':
      return <ChooseTeamScreen credentials={session.credentials} />;
    case 'working':
      return (
        <WorkspaceContext value={session.workspace}>
          <AppNavigator />
        </WorkspaceContext>
      );
  }
}
