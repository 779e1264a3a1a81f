import type {ReactElement} from 'react';
import type {RingState} from '@domain';
import {OwnAthleteStar} from 'components/OwnAthleteStar';
import {Text, type TextProps} from 'components/Text';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {getCompetitorName, getShortName} from 'i18n/formatRing';
import {styles} from './styles';

interface CompetitorNameProps extends TextProps {
  view: RingState;
  competitorId: string;
  isShort?: boolean;
}

/** A competitor's name wherever the bracket and bout screens show one on its own. */
export function CompetitorName({
  view,
  competitorId,
  isShort,
  ...textProps
}: CompetitorNameProps): ReactElement {
  const isOwnAthlete = useMarkedCompetitorIds(view.ring.id).includes(competitorId);
  return (
    <Text variant="bodyStrong" style={styles.shrink} {...textProps}>
      {isShort ? getShortName(view, competitorId) : getCompetitorName(view, competitorId)}
      {isOwnAthlete && <OwnAthleteStar />}
    </Text>
  );
}
