import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {isPlaceholderName} from '@domain';
import {AthleteRow} from 'components/AthleteRow';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {Section} from 'components/Section';
import {useToast} from 'components/Toast';
import type {RosterAthlete} from 'data/api/athletes';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {useAppDispatch} from 'data/redux/hooks';
import {markAthlete} from 'data/redux/ringCommands';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {useMarkedAthletes} from './useMarkedAthletes';

interface RosterSectionProps {
  view: RingView;
  onAdded: () => void;
}

/** Puts an own athlete into the ring, marked: as a new competitor or in place of an unnamed one. */
export function RosterSection({view, onAdded}: RosterSectionProps): ReactElement | null {
  const ringId = view.ring.id;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const submitAction = useSubmitRingAction(ringId);
  const [selectedAthlete, setSelectedAthlete] = useState<RosterAthlete>();
  const ownAthletes = useMarkedAthletes(ringId) ?? [];
  const athletes = ownAthletes.filter(({isEditable, competitorId}) => isEditable && !competitorId);
  const unmarkedCompetitors = view.competitors.filter(({id}) =>
    ownAthletes.every(({competitorId}) => competitorId !== id),
  );
  const placeholders = unmarkedCompetitors.filter(({name}) => isPlaceholderName(name));

  function markCompetitor({id, name}: RosterAthlete, competitorId: string): void {
    dispatch(markAthlete(ringId, competitorId, id));
    showToast({message: t('athletes.marks.added', {name})});
    onAdded();
  }

  function appendCompetitor(athlete: RosterAthlete): void {
    const id = generateUuid();
    if (submitAction({type: 'addCompetitors', competitors: [{id, name: athlete.name}]})) {
      markCompetitor(athlete, id);
    }
  }

  function replacePlaceholder(athlete: RosterAthlete, competitorId: string): void {
    if (submitAction({type: 'renameCompetitor', competitorId, name: athlete.name})) {
      markCompetitor(athlete, competitorId);
    }
  }

  function selectAthlete(athlete: RosterAthlete): void {
    const listedCompetitor = unmarkedCompetitors.find(({name}) => name === athlete.name);
    if (listedCompetitor) {
      markCompetitor(athlete, listedCompetitor.id);
    } else if (placeholders.length > 0) {
      setSelectedAthlete(athlete);
    } else {
      appendCompetitor(athlete);
    }
  }

  if (selectedAthlete) {
    return (
      <Section title={t('athletes.marks.pickPlaceholder', {name: selectedAthlete.name})}>
        <ListGroup>
          <ListRow
            icon="account-plus-outline"
            title={t('athletes.marks.newCompetitor')}
            onPress={() => appendCompetitor(selectedAthlete)}
          />
          {placeholders.map(({id, name}) => (
            <ListRow
              key={id}
              icon="account-outline"
              title={name}
              onPress={() => replacePlaceholder(selectedAthlete, id)}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }
  return athletes.length === 0 ? null : (
    <Section title={t('athletes.marks.fromRoster')}>
      <ListGroup>
        {athletes.map(athlete => (
          <AthleteRow
            key={athlete.id}
            athlete={athlete}
            label={t('athletes.marks.addNamed', {name: athlete.name})}
            trailing={<Icon name="plus" color="accentText" />}
            onPress={() => selectAthlete(athlete)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
