import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {AthleteScreen} from 'scenes/athlete';
import {AthleteFormScreen} from 'scenes/athlete-form';
import {BoutScreen} from 'scenes/bout';
import {ClipPlayerScreen} from 'scenes/clip-player';
import {ClipRecorderScreen} from 'scenes/clip-recorder';
import {ClipReviewScreen} from 'scenes/clip-review';
import {ClipUploadsScreen} from 'scenes/clip-uploads';
import {CompetitorsScreen} from 'scenes/competitors';
import {CreateRingScreen} from 'scenes/create-ring';
import {DisplayNameScreen} from 'scenes/display-name';
import {InviteScreen} from 'scenes/invite';
import {JoinRingScreen} from 'scenes/join-ring';
import {LinksScreen} from 'scenes/links';
import {OpponentScreen} from 'scenes/opponent';
import {OpponentsScreen} from 'scenes/opponents';
import {PaywallScreen} from 'scenes/paywall';
import {PodiumScreen} from 'scenes/podium';
import {PracticeScreen} from 'scenes/practice';
import {RingLiveScreen} from 'scenes/ring-live';
import {SignInScreen} from 'scenes/sign-in';
import {UnsentScreen} from 'scenes/unsent';
import {VerifyCodeScreen} from 'scenes/verify-code';
import {Tabs} from './Tabs';
import type {StackParams} from './types';
import {useJoinLinks} from './useJoinLinks';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactElement {
  const stage = useAppSelector(({session: {user}}) => {
    if (!user) {
      return 'signIn';
    }
    return user.displayName === '' ? 'displayName' : 'app';
  });
  useJoinLinks(stage === 'app');
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {stage === 'signIn' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
      {stage === 'displayName' && <Stack.Screen name="DisplayName" component={DisplayNameScreen} />}
      {stage === 'app' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="CreateRing" component={CreateRingScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="JoinRing" component={JoinRingScreen} />
          <Stack.Screen name="Unsent" component={UnsentScreen} />
          <Stack.Screen name="Athlete" component={AthleteScreen} />
          <Stack.Screen name="AthleteForm" component={AthleteFormScreen} />
          <Stack.Screen name="Opponents" component={OpponentsScreen} />
          <Stack.Screen name="Opponent" component={OpponentScreen} />
          <Stack.Screen name="Links" component={LinksScreen} />
          <Stack.Screen name="ClipRecorder" component={ClipRecorderScreen} />
          <Stack.Screen name="ClipReview" component={ClipReviewScreen} />
          <Stack.Screen name="ClipUploads" component={ClipUploadsScreen} />
          <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{animation: 'slide_from_bottom'}}
          />
        </Stack.Group>
      )}
      {/* Practice uses these before sign-in. The key closes them when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="RingLive" component={RingLiveScreen} />
        <Stack.Screen name="Bout" component={BoutScreen} />
        <Stack.Screen name="Competitors" component={CompetitorsScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="Podium" component={PodiumScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
