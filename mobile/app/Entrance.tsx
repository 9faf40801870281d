import { may } from '@runut/domain/account/permissions';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { ConsolePointerScreen } from '../component/common/sign-in/ConsolePointerScreen';
import { FirstPasswordScreen } from '../component/common/sign-in/FirstPasswordScreen';
import { SignInScreen } from '../component/common/sign-in/SignInScreen';
import { ErrorState } from '../component/ui/feedback/ErrorState';
import { loadIcons } from '../component/ui/Icon';
import { LayerHost } from '../component/ui/Layer';
import { Routes } from '../routes/Routes';
import { toFailure, type Failure } from '../services/failure';
import { useAppSelector } from '../store/hooks';
import { SignedInContext, useRuntime } from './context';

void SplashScreen.preventAutoHideAsync();

/** Opens the last session behind the splash screen, then shows what fits who is signed in. */
export function Entrance() {
  const { start, auth } = useRuntime();
  const [started, setStarted] = useState<{ failure?: Failure }>();
  const user = useAppSelector((state) => state.account.user);
  const signedIn = useMemo(() => user && { user, session: auth.session() }, [user, auth]);

  useEffect(() => {
    if (started) SplashScreen.hide();
    else
      Promise.all([start(), loadIcons()]).then(
        () => setStarted({}),
        (error: unknown) => setStarted({ failure: toFailure(error) }),
      );
  }, [start, started]);

  if (!started) return null;
  if (started.failure)
    return <ErrorState error={started.failure} onRetry={() => setStarted(undefined)} />;
  if (!signedIn) return <SignInScreen />;
  if (!may(signedIn.user.role, 'useApp')) return <ConsolePointerScreen />;
  if (signedIn.user.mustChangePassword) return <FirstPasswordScreen />;
  return (
    <SignedInContext value={signedIn}>
      <LayerHost>
        <Routes key={signedIn.user.role} />
      </LayerHost>
    </SignedInContext>
  );
}
