import type {ReactElement} from 'react';
import {isRefusal, type Competitor} from '@domain';
import {AthleteRow} from 'components/AthleteRow';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {Sheet} from 'components/Sheet';
import {useToast} from 'components/Toast';
import {useAddAthlete} from 'data/hooks/useAddAthlete';
import {useAppDispatch} from 'data/redux/hooks';
import {markAthlete} from 'data/redux/ringCommands';
import type {RingView} from 'data/redux/slices/rings';
import {describeError, t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useServices} from 'services';
import {useMarkedAthletes} from './useMarkedAthletes';

interface AthletePickerSheetProps {
  view: RingView;
  competitor: Competitor;
  onClose: () => void;
}

/** Sets, changes or removes the user's mark on one competitor. */
export function AthletePickerSheet({
  view,
  competitor,
  onClose,
}: AthletePickerSheetProps): ReactElement {
  const ringId = view.ring.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {haptics} = useServices();
  const addAthlete = useAddAthlete();
  const athletes = useMarkedAthletes(ringId) ?? [];

  function submitMark(athleteId: string | null): void {
    const submission = dispatch(markAthlete(ringId, competitor.id, athleteId));
    if (isRefusal(submission)) {
      showToast({message: describeError(submission.refusal)});
    } else {
      haptics.confirmSave();
    }
    onClose();
  }

  function renderAthlete(athlete: (typeof athletes)[number]): ReactElement {
    const marked = view.competitors.find(({id}) => id === athlete.competitorId);
    if (marked?.id === competitor.id) {
      const star = <Icon name="star" color="gold" />;
      return (
        <AthleteRow
          key={athlete.id}
          athlete={athlete}
          subtitle={t('athletes.marks.yourAthlete')}
          trailing={star}
        />
      );
    }
    return athlete.isEditable ? (
      <AthleteRow
        key={athlete.id}
        athlete={athlete}
        subtitle={marked && t('athletes.marks.moves', {name: marked.name})}
        trailing={<Icon name="star-outline" color="textSecondary" />}
        onPress={() => submitMark(athlete.id)}
      />
    ) : (
      <AthleteRow
        key={athlete.id}
        athlete={athlete}
        subtitle={describeError('premium_lapsed')}
        trailing={<Icon name="lock-outline" color="warning" />}
        onPress={() => navigation.navigate('Paywall', {reason: 'athletes'})}
      />
    );
  }

  return (
    <Sheet
      title={t('athletes.marks.pickAthlete', {name: competitor.name})}
      subtitle={t('athletes.marks.privacy')}
      onClose={onClose}>
      {athletes.length > 0 && <ListGroup>{athletes.map(renderAthlete)}</ListGroup>}
      <ListGroup>
        <ListRow
          icon="account-plus-outline"
          title={t('athletes.marks.addNew')}
          onPress={() =>
            addAthlete({competitor: {ringId, id: competitor.id, name: competitor.name}})
          }
        />
        {athletes.some(({competitorId}) => competitorId === competitor.id) && (
          <ListRow
            icon="star-off-outline"
            titleColor="accentText"
            title={t('athletes.marks.remove')}
            trailing={null}
            onPress={() => submitMark(null)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
