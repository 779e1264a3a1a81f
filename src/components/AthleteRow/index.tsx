import type {ComponentProps, ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/List';
import type {RosterAthlete} from 'data/api/athletes';
import {formatAthleteSubtitle} from 'i18n/formatAthletes';

type AthleteRowProps = Omit<ComponentProps<typeof ListRow>, 'title'> & {athlete: RosterAthlete};

/** `subtitle` defaults to the rank and division. */
export function AthleteRow({athlete, subtitle, ...props}: AthleteRowProps): ReactElement {
  return (
    <ListRow
      title={athlete.name}
      subtitle={subtitle ?? formatAthleteSubtitle(athlete)}
      leading={
        <Avatar name={athlete.name} borderColor={athlete.isOwner ? 'accent' : 'inputBorder'} />
      }
      {...props}
    />
  );
}
