import type {ReactElement} from 'react';
import {areBoutsEqual, type Bout, type RingState} from '@domain';
import {ListGroup, ListRow} from 'components/List';
import {Text} from 'components/Text';
import {formatBoutResult, formatBoutRound} from './bracketText';

interface BoutListProps {
  view: RingState;
  introduction?: string;
  bouts: Bout[];
}

/** Names each of `bouts`, equal results of several scorers once. Renders nothing without any. */
export function BoutList({view, introduction, bouts}: BoutListProps): ReactElement | null {
  const distinctBouts = bouts.filter(
    bout => bouts.find(other => areBoutsEqual(other, bout)) === bout,
  );
  return bouts.length === 0 ? null : (
    <>
      {introduction !== undefined && <Text color="textSecondary">{introduction}</Text>}
      <ListGroup>
        {distinctBouts.map(bout => (
          <ListRow
            key={bout.id}
            title={formatBoutResult(view, bout)}
            subtitle={formatBoutRound(view, bout)}
          />
        ))}
      </ListGroup>
    </>
  );
}
