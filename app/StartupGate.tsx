import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { DataSourcesContext } from '@/hooks/useDatabase';
import { useStartup } from '@/hooks/useStartup';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';
import { StartupFailureScreen } from './StartupFailureScreen';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the learner's data is open. */
export function StartupGate(): ReactNode {
  const { data: dataSources, error, isPending, refetch } = useStartup();

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  if (isPending) return null;
  if (error) return <StartupFailureScreen error={error} onRetry={refetch} />;
  return (
    <DataSourcesContext value={dataSources}>
      <RootNavigator />
      <BackgroundTasks />
    </DataSourcesContext>
  );
}
