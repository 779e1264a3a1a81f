import type {ReactElement} from 'react';
import {Pill} from 'components/Pill';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectIsOffline,
  selectIsPracticeRing,
  selectPendingRingCommands,
  selectRingView,
} from 'data/redux/selectors';
import {t} from 'i18n';

interface ConnectionPillProps {
  ringId: string;
  /** Omits the number of unsent commands, where there is little room. */
  isCompact?: boolean;
}

/** Live, Final, Offline or Practice. Shows nothing during the first attempt to connect. */
export function ConnectionPill({ringId, isCompact}: ConnectionPillProps): ReactElement | null {
  const isPractice = useAppSelector(state => selectIsPracticeRing(state, ringId));
  const isOffline = useAppSelector(selectIsOffline);
  const isOpen = useAppSelector(state => state.connection.socketStatus === 'open');
  const isFinal = useAppSelector(state => selectRingView(state, ringId)?.ring.status === 'closed');
  const commands = useAppSelector(state => selectPendingRingCommands(state, ringId));

  if (isPractice) {
    return <Pill icon="school-outline" text={t('rings.practice')} />;
  }
  if (isOffline) {
    const areAllScores = commands.every(({action}) => action.type === 'addEntry');
    const detailedText = t(
      areAllScores ? 'common.connection.offlineScores' : 'common.connection.offlineChanges',
      {count: commands.length},
    );
    return (
      <Pill
        tone="strong"
        icon="cloud-off-outline"
        text={isCompact || commands.length === 0 ? t('common.connection.offline') : detailedText}
      />
    );
  }
  if (isFinal) {
    return <Pill text={t('rings.final')} />;
  }
  return isOpen ? <Pill tone="success" icon="circle" text={t('common.connection.live')} /> : null;
}
