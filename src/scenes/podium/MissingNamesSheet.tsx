import {useState, type ReactElement} from 'react';
import {isPlaceholderName, normalizeName} from '@domain';
import {ListGroup, ListRow} from 'components/List';
import {NameSheet} from 'components/NameSheet';
import {PlaceBadge} from 'components/PlaceBadge';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {nameSchema} from 'data/validation';
import {t} from 'i18n';
import {formatPlace, joinDetails} from 'i18n/format';
import type {PlacementRow} from './placements';

const realNameSchema = nameSchema.test(
  'placeholder',
  t('podium.names.stillPlaceholder'),
  name => !isPlaceholderName(normalizeName(name)),
);

interface MissingNamesSheetProps {
  ringId: string;
  rows: PlacementRow[];
  onClose: () => void;
}

/** Lists the placeholders of a closed ring and takes a name for the selected one. */
export function MissingNamesSheet({ringId, rows, onClose}: MissingNamesSheetProps): ReactElement {
  const submitAction = useSubmitRingAction(ringId);
  const [selectedId, setSelectedId] = useState(
    rows.length === 1 ? rows[0]?.competitorId : undefined,
  );
  const selectedRow = rows.find(({competitorId}) => competitorId === selectedId);

  function saveName(competitorId: string, name: string): void {
    if (submitAction({type: 'renameCompetitor', competitorId, name}) && rows.length === 1) {
      onClose();
    }
  }

  return selectedRow ? (
    <NameSheet
      title={t('podium.names.add')}
      subtitle={joinDetails(selectedRow.name, formatPlace(selectedRow.place))}
      onClose={onClose}
      schema={realNameSchema}
      renderHint={() => (
        <Text variant="caption" color="textSecondary">
          {t('podium.names.hint')}
        </Text>
      )}
      onSave={name => saveName(selectedRow.competitorId, name)}
    />
  ) : (
    <Sheet title={t('podium.names.title')} onClose={onClose}>
      <ListGroup>
        {rows.map(({competitorId, name, place, totalText}) => (
          <ListRow
            key={competitorId}
            leading={<PlaceBadge place={place} />}
            title={name}
            subtitle={totalText}
            label={t('podium.names.addFor', {name})}
            onPress={() => setSelectedId(competitorId)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
