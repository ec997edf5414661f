import { useEffect, useState, type ReactElement } from 'react';
import type { AccountScreenProps, AccountStep, Whereabouts } from '@/components/account/account-form';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';
import { readPreference } from '@/services/preferences.service';
import { serverLocation } from '@/services/server-location.service';

const SCREENS: Record<AccountStep, (props: AccountScreenProps) => ReactElement> = {
  signIn: SignInScreen,
  signUp: SignUpScreen,
  reset: ResetPasswordScreen,
};

export function AccountFlow({ notice }: { notice?: string }): ReactElement | null {
  const [current, setCurrent] = useState<{ step: AccountStep; carried: Whereabouts }>();

  useEffect(() => {
    void readPreference('serverAddress').then((remembered) => {
      // A development machine's address changes from day to day, and the suggestion follows it.
      const address = (__DEV__ || !serverLocation.isEditable ? undefined : remembered) ?? serverLocation.suggested;
      setCurrent({ step: 'signIn', carried: { address, email: '' } });
    });
  }, []);

  if (!current) return null;
  const StepScreen = SCREENS[current.step];
  return (
    <StepScreen
      notice={notice}
      carried={current.carried}
      goTo={(step, { address, email }) => setCurrent({ step, carried: { address, email } })}
    />
  );
}
