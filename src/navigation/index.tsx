import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {navigationTheme} from 'theme/libraryThemes';
import {RootStack} from './RootStack';

export function AppNavigation(): ReactElement | null {
  const isLoading = useAppSelector(state => state.session.status === 'loading');
  return isLoading ? null : (
    <NavigationContainer theme={navigationTheme}>
      <RootStack />
    </NavigationContainer>
  );
}
