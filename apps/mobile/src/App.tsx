import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionHost } from '@/components/ui';
import { SessionGate } from '@/navigation/SessionGate';
import { startSession } from '@/store/session.store';
import { fontFiles } from '@/theme/font-files';

export function App(): ReactElement {
  const [hasFonts, fontError] = useFonts(fontFiles);
  useEffect(() => void startSession(), []);

  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <QuestionHost>{(hasFonts || fontError) && <SessionGate />}</QuestionHost>
    </SafeAreaProvider>
  );
}
