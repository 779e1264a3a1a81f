import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {ListGroup, ListRow} from 'components/List';
import {useAddClip} from 'data/hooks/useAddClip';
import {t} from 'i18n';
import {formatShortName} from 'i18n/format';
import {useMarkedAthletes} from 'scenes/marks/useMarkedAthletes';

interface RecordClipRowProps {
  ringId: string;
  competitorId: string;
}

/** For the competitor sheet. Renders nothing unless the competitor is an own athlete. */
export function RecordClipRow({ringId, competitorId}: RecordClipRowProps): ReactElement | null {
  const addClip = useAddClip();
  const athlete = useMarkedAthletes(ringId)?.find(marked => marked.competitorId === competitorId);
  return athlete ? (
    <ListGroup>
      <ListRow
        icon="video-outline"
        title={t('clips.record')}
        onPress={() => addClip({athleteId: athlete.id, ringId})}
      />
    </ListGroup>
  ) : null;
}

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
