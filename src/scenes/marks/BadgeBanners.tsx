import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useListAthletesQuery} from 'data/api/athletes';
import type {Schemas} from 'data/api/types';
import {t} from 'i18n';
import {formatShortName} from 'i18n/formatName';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** One banner per athlete to whom the ring awarded badges, named after the first of them. */
export function BadgeBanners({marks}: {marks: Schemas['RingMark'][]}): ReactElement {
  const navigation = useAppNavigation();
  const {data: athletes = []} = useListAthletesQuery();
  return (
    <>
      {marks.map(({athleteId, badges}) => {
        const [kind] = badges;
        const athlete = athletes.find(({id}) => id === athleteId);
        return (
          kind &&
          athlete && (
            <Banner
              key={athleteId}
              tone="gold"
              icon="medal"
              title={t(`history.badges.announcements.${kind}`, {
                name: formatShortName(athlete.name, athletes),
              })}
              message={t('history.badges.added', {count: badges.length})}
              action={{
                label: t('history.badges.view'),
                onPress: () => navigation.navigate('Athlete', {athleteId}),
              }}
            />
          )
        );
      })}
    </>
  );
}
