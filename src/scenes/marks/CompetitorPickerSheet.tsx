import {useState, type ReactElement} from 'react';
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
        {view.competitors.map(({id, name}) => {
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
