import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Today: undefined;
  Roster: undefined;
  Settings: undefined;
};

export type PaywallReason =
  'general' | 'scoring' | 'athletes' | 'history' | 'opponents' | 'notes' | 'clips';

export type StackParams = {
  SignIn: undefined;
  VerifyCode: {email: string};
  DisplayName: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CreateRing: undefined;
  Invite: {ringId: string};
  JoinRing: {code?: string} | undefined;
  Unsent: undefined;

  RingLive: {ringId: string};
  Bout: {ringId: string};
  Competitors: {ringId: string};
  Podium: {ringId: string};
  Practice: undefined;

  Athlete: {athleteId: string};
  /** Edits `athleteId`, or adds an athlete and marks `competitor` as them. */
  AthleteForm:
    {athleteId?: string; competitor?: {ringId: string; id: string; name: string}} | undefined;
  Links: undefined;
  Opponents: undefined;
  Opponent: {opponentId: string};

  ClipRecorder: {athleteId: string; ringId: string};
  /** A clip that is only on this phone. */
  ClipReview: {clipId: string};
  ClipUploads: undefined;
  ClipPlayer: {athleteId: string; clipId: string};

  Paywall: {
    reason: PaywallReason;
    /** The screen that the free plan blocked. Done opens it once the user has Premium. */
    nextRoute?: {name: 'AthleteForm'; params: StackParams['AthleteForm']};
  };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
