import type {ReactElement} from 'react';
import {ListGroup, ListRow} from 'components/List';
import {useAddClip} from 'data/hooks/useAddClip';
import {t} from 'i18n';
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
