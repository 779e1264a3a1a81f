import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useAddClip} from 'data/hooks/useAddClip';
import {t} from 'i18n';
import {formatShortName} from 'i18n/formatName';
import {useMarkedAthletes} from 'scenes/marks/useMarkedAthletes';

/** For the Podium: one banner per own athlete in the ring. */
export function AttachClipBanners({ringId}: {ringId: string}): ReactElement {
  const addClip = useAddClip();
  const athletes = useMarkedAthletes(ringId) ?? [];
  return (
    <>
      {athletes
        .filter(({competitorId}) => competitorId !== undefined)
        .map(({id: athleteId, name}) => (
          <Banner
            key={athleteId}
            icon="video-outline"
            title={t('clips.performance', {name: formatShortName(name, athletes)})}
            action={{label: t('clips.attach'), onPress: () => addClip({athleteId, ringId})}}
          />
        ))}
    </>
  );
}
