import type {ReactElement} from 'react';
import {AthleteRow} from 'components/AthleteRow';
import {ListGroup, ListRow} from 'components/List';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {Pill} from 'components/Pill';
import {PlaceBadge} from 'components/PlaceBadge';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {t} from 'i18n';
import type {AthletePosition} from './athletePosition';
import {AthleteTile} from './AthleteTile';
import {styles} from './styles';
import type {YourAthletesViewModel} from './useYourAthletesViewModel';

/** With more athletes in current rings than this, tiles replace the rows. */
const MAX_ROW_COUNT = 6;

function renderStatus({stage, place}: AthletePosition): ReactElement | undefined {
  if (stage === 'competing' || stage === 'next') {
    return (
      <Pill
        tone={stage === 'next' ? 'warning' : 'accent'}
        text={t(`athletes.positions.stages.${stage}`)}
      />
    );
  }
  return place === undefined ? undefined : <PlaceBadge place={place} />;
}

export function YourAthletes({viewModel}: {viewModel: YourAthletesViewModel}): ReactElement | null {
  const {activeItems, idleAthletes, athleteCount, openRing} = viewModel;
  if (athleteCount === 0) {
    return null;
  }
  const isGrid = activeItems.length > MAX_ROW_COUNT;
  const hasHiddenAthletes = athleteCount > activeItems.length + idleAthletes.length;
  return (
    <Section title={t('athletes.yours')}>
      {isGrid && (
        <Row gap="sm" align="stretch" style={styles.grid}>
          {activeItems.map(item => (
            <AthleteTile
              key={item.athlete.id}
              item={item}
              onPress={() => openRing(item.current.ring)}
            />
          ))}
        </Row>
      )}
      {(!isGrid || hasHiddenAthletes) && (
        <ListGroup>
          {!isGrid &&
            activeItems.map(({athlete, current: {ring, position}}) => (
              <AthleteRow
                key={athlete.id}
                athlete={athlete}
                subtitle={position.text}
                trailing={renderStatus(position)}
                onPress={() => openRing(ring)}
                style={position.stage === 'competing' && ownAthleteStyles.row}
              />
            ))}
          {idleAthletes.map(athlete => (
            <AthleteRow
              key={athlete.id}
              athlete={athlete}
              onPress={() => viewModel.openAthlete(athlete.id)}
            />
          ))}
          {hasHiddenAthletes && (
            <ListRow
              icon="account-group"
              title={t('athletes.positions.all', {count: athleteCount})}
              onPress={viewModel.openRoster}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}
