import type {ReactElement} from 'react';
import {FittedText} from 'components/FittedText';
import {getListItemStyle} from 'components/List';
import {OwnAthleteStar} from 'components/OwnAthleteStar';
import {ownAthleteStyles} from 'components/OwnAthleteStar/styles';
import {PlaceBadge} from 'components/PlaceBadge';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {describePlacement, type PlacementRow} from './placements';
import {styles} from './styles';

interface PlacementListItemProps {
  row: PlacementRow;
  isFirst: boolean;
  isLast: boolean;
}

export function PlacementListItem({row, isFirst, isLast}: PlacementListItemProps): ReactElement {
  return (
    <Row
      accessible
      aria-label={describePlacement(row)}
      style={[
        getListItemStyle(isFirst, isLast),
        styles.row,
        row.isOwnAthlete && ownAthleteStyles.row,
      ]}>
      <PlaceBadge place={row.place} />
      <FittedText text={row.name} variant="bodyStrong" style={styles.name}>
        {row.isOwnAthlete && <OwnAthleteStar />}
      </FittedText>
      {row.totalText !== undefined && <Text variant="total">{row.totalText}</Text>}
    </Row>
  );
}
