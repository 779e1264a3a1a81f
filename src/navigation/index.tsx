import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useBlockRepeatedTap} from 'components/DoubleTapGuard';
import {useAppSelector} from 'data/redux/hooks';
import {navigationTheme} from 'theme/libraryThemes';
import {RootStack} from './RootStack';

export function AppNavigation(): ReactElement | null {
  const isLoading = useAppSelector(state => state.session.status === 'loading');
  const blockRepeatedTap = useBlockRepeatedTap();
  return isLoading ? null : (
    <NavigationContainer theme={navigationTheme} onStateChange={blockRepeatedTap}>
      <RootStack />
    </NavigationContainer>
  );
}
