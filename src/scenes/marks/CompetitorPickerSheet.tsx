import {useState, type ReactElement} from 'react';
import type {Competitor} from '@domain';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {Sheet} from 'components/Sheet';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatPlace, joinDetails} from 'i18n/format';
import {AthletePickerSheet} from './AthletePickerSheet';

interface CompetitorPickerSheetProps {
  view: RingView;
  onClose: () => void;
}

/** A closed ring lists by place, with the withdrawn last. An open ring's rows must not move. */
function listCompetitors({ring, competitors, ranking}: RingView): Competitor[] {
  if (ring.status === 'open') {
    return competitors;
  }
  const placedCompetitors = ranking.flatMap(row =>
    competitors.filter(({id}) => id === row.competitorId),
  );
  return [...placedCompetitors, ...competitors.filter(({status}) => status === 'withdrawn')];
}

/** Marking from a screen without a competitor sheet: first the competitor, then the athlete. */
export function CompetitorPickerSheet({view, onClose}: CompetitorPickerSheetProps): ReactElement {
  const markedIds = useMarkedCompetitorIds(view.ring.id);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedCompetitor = view.competitors.find(({id}) => id === selectedId);
  if (selectedCompetitor) {
    return <AthletePickerSheet view={view} competitor={selectedCompetitor} onClose={onClose} />;
  }
  return (
    <Sheet title={t('athletes.marks.pickCompetitor')} onClose={onClose}>
      <ListGroup>
        {listCompetitors(view).map(({id, name}) => {
          const isMarked = markedIds.includes(id);
          const placement = view.ranking.find(({competitorId}) => competitorId === id);
          return (
            <ListRow
              key={id}
              leading={
                <Icon
                  name={isMarked ? 'star' : 'star-outline'}
                  color={isMarked ? 'gold' : 'textSecondary'}
                />
              }
              title={name}
              subtitle={joinDetails(
                placement && formatPlace(placement.place),
                isMarked && t('athletes.marks.yourAthlete'),
              )}
              onPress={() => setSelectedId(id)}
              style={isMarked && ownAthleteStyles.row}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
