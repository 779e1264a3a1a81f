import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {RingLoader} from 'components/RingLoader';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {sumDraftPoints} from 'scenes/ring-bracket/runningBout';
import type {LiveBout} from 'scenes/ring-bracket/bracketTree';
import {BoutCounter} from './BoutCounter';
import {BoutFrame} from './BoutFrame';
import {useBoutViewModel} from './useBoutViewModel';

function Bout({view}: {view: RingView}): ReactElement {
  const navigation = useAppNavigation();
  const {draft, watchedBout, recordedNotice, idleMessage} = useBoutViewModel(view);
  // Stays on screen, without controls, during the transition that follows Finish.
  const [endedBout, setEndedBout] = useState<LiveBout>();

  if (draft) {
    const leaveScreen = (): void => {
      setEndedBout(sumDraftPoints(draft));
      navigation.goBack();
    };
    return <BoutCounter view={view} draft={draft} notice={recordedNotice} onLeave={leaveScreen} />;
  }
  if (endedBout) {
    return <BoutFrame view={view} bout={endedBout} />;
  }
  if (watchedBout) {
    return (
      <BoutFrame view={view} bout={watchedBout}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('bracket.bout.watching')}
        </Text>
      </BoutFrame>
    );
  }
  return (
    <Screen
      header={<Header title={view.ring.label} subtitle={formatRingSubtitle(view.ring)} />}
      footer={
        <Button
          label={t('bracket.bout.backToBracket')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      }>
      <EmptyState illustration="bow" title={t('bracket.bout.idleTitle')} message={idleMessage} />
    </Screen>
  );
}

export function BoutScreen({route}: ScreenProps<'Bout'>): ReactElement {
  return <RingLoader ringId={route.params.ringId}>{view => <Bout view={view} />}</RingLoader>;
}
