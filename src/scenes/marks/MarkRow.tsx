import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {t} from 'i18n';
import {useMarkedAthletes} from './useMarkedAthletes';

interface MarkRowProps {
  ringId: string;
  competitorId: string;
  onPress: () => void;
}

/** Shows whether the competitor is one of the user's athletes, and leads to changing that. */
export function MarkRow({ringId, competitorId, onPress}: MarkRowProps): ReactElement {
  const athlete = useMarkedAthletes(ringId)?.find(marked => marked.competitorId === competitorId);
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name={athlete ? 'star' : 'star-outline'} color="gold" />}
        title={
          athlete ? t('athletes.marks.markedAs', {name: athlete.name}) : t('athletes.marks.mark')
        }
        subtitle={athlete && t('athletes.marks.change')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
