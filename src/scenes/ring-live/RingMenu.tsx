import {useState, type ReactElement} from 'react';
import {checkRingDeletion} from '@domain';
import {ListGroup, ListRow} from 'components/List';
import {Sheet} from 'components/Sheet';
import {useIsTournamentMember} from 'data/hooks/useMarks';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {setRole} from 'data/redux/ringCommands';
import {selectUserId} from 'data/redux/selectors';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatCalendarDate, joinDetails} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {CloseRingSheet, describeCloseBlocker} from 'scenes/close-ring';
import {CompetitorPickerSheet} from 'scenes/marks';
import {NextEventSheet} from 'scenes/next-event';
import {ExitRingSheet} from './ExitRingSheet';

interface RingMenuProps {
  view: RingView;
  onClose: () => void;
}

export function RingMenu({view, onClose}: RingMenuProps): ReactElement {
  const {ring, role} = view;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const isTournamentMember = useIsTournamentMember(view);
  const [step, setStep] = useState<'menu' | 'mark' | 'nextEvent' | 'close' | 'leave' | 'delete'>(
    'menu',
  );

  if (step === 'mark') {
    return <CompetitorPickerSheet view={view} onClose={onClose} />;
  }
  if (step === 'nextEvent') {
    return <NextEventSheet view={view} onClose={onClose} />;
  }
  if (step === 'close') {
    return <CloseRingSheet view={view} onClose={onClose} />;
  }
  if (step !== 'menu') {
    return <ExitRingSheet ringId={ring.id} kind={step} onClose={onClose} />;
  }

  const isScoring = canScore(view);
  const isShared = !ring.isPractice;
  const closeBlocker = describeCloseBlocker(view);
  function becomeWatcher(): void {
    dispatch(setRole(ring.id, 'watcher'));
    onClose();
  }

  return (
    <Sheet
      title={ring.label}
      subtitle={joinDetails(
        ring.tournament.name,
        formatCalendarDate(ring.tournament.date),
        ring.division.rankBand,
      )}
      onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="account-group-outline"
          title={t('ringLive.competitors')}
          onPress={() => navigation.navigate('Competitors', {ringId: ring.id})}
        />
        {isTournamentMember && view.competitors.length > 0 && (
          <ListRow
            icon="star-outline"
            title={t('athletes.marks.open')}
            onPress={() => setStep('mark')}
          />
        )}
        {role === 'scorer' && (
          <ListRow
            icon="skip-next-outline"
            title={t('ringLive.nextEvent')}
            onPress={() => setStep('nextEvent')}
          />
        )}
        {isScoring && (
          <ListRow
            icon="flag-checkered"
            title={t('closing.closeRing')}
            titleColor={closeBlocker === null ? 'text' : 'textSecondary'}
            subtitle={closeBlocker ?? undefined}
            // A disabled row would dim the reason.
            onPress={closeBlocker === null ? () => setStep('close') : undefined}
          />
        )}
        {isShared && isScoring && (
          <ListRow
            icon="eye-outline"
            title={t('ringLive.watchOnly')}
            trailing={null}
            onPress={becomeWatcher}
          />
        )}
        {isTournamentMember && role === null && (
          <ListRow
            icon="eye-plus-outline"
            title={t('ringLive.follow')}
            trailing={null}
            onPress={becomeWatcher}
          />
        )}
        {isShared && role !== null && !isScoring && (
          <ListRow
            icon="eye-off-outline"
            title={t('ringLive.unfollow')}
            onPress={() => setStep('leave')}
          />
        )}
        {isShared && userId !== undefined && !checkRingDeletion(view, userId) && (
          <ListRow
            icon="delete-outline"
            titleColor="accentText"
            title={t('ringLive.deleteRing')}
            onPress={() => setStep('delete')}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
