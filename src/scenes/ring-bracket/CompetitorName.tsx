import type {ReactElement} from 'react';
import type {RingState} from '@domain';
import {FittedText} from 'components/FittedText';
import {OwnAthleteStar} from 'components/OwnAthleteStar';
import type {TextProps} from 'components/Text';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {getCompetitorName, getShortName} from 'i18n/formatRing';
import {styles} from './styles';

interface CompetitorNameProps extends Omit<TextProps, 'onLayout'> {
  view: RingState;
  competitorId: string;
  isShort?: boolean;
}

/** A competitor's name wherever the bracket and bout screens show one on its own. */
export function CompetitorName({
  view,
  competitorId,
  isShort,
  variant = 'bodyStrong',
  ...textProps
}: CompetitorNameProps): ReactElement {
  const isOwnAthlete = useMarkedCompetitorIds(view.ring.id).includes(competitorId);
  const name = isShort ? getShortName(view, competitorId) : getCompetitorName(view, competitorId);
  return (
    <FittedText text={name} variant={variant} style={styles.name} {...textProps}>
      {isOwnAthlete && <OwnAthleteStar />}
    </FittedText>
  );
}
