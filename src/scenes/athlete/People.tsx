import type {ReactElement} from 'react';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {ListGroup} from 'components/List';
import {Skeleton} from 'components/Skeleton';
import type {RosterAthlete} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {useListLinksQuery} from 'data/api/links';
import {t} from 'i18n';
import {LinkRow} from 'scenes/links/LinkRow';

/** The owner sees every link of the athlete. A linked person sees only their own. */
export function People({athlete}: {athlete: RosterAthlete}): ReactElement {
  const {data, error, refetch} = useListLinksQuery();
  if (!data) {
    return error ? (
      <ErrorState code={getErrorCode(error)} onRetry={() => void refetch()} />
    ) : (
      <Skeleton rowCount={2} />
    );
  }
  const links = data.filter(({athleteId}) => athleteId === athlete.id);
  return links.length === 0 ? (
    <EmptyState
      illustration="bow"
      title={t('links.emptyTitle')}
      message={t('links.emptyMessage')}
    />
  ) : (
    <ListGroup>
      {links.map(link => (
        <LinkRow key={link.id} link={link} isOnAthleteScreen />
      ))}
    </ListGroup>
  );
}
