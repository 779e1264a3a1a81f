import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';
import {isPlaceholderName, normalizeName} from '@domain';
import {Button} from 'components/Button';
import {ListGroup, ListRow} from 'components/List';
import {PlaceBadge} from 'components/PlaceBadge';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FormField} from 'components/TextField';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {nameSchema} from 'data/validation';
import {t} from 'i18n';
import {formatPlace, joinDetails} from 'i18n/format';
import type {PlacementRow} from './placements';

const schema = object({
  name: nameSchema.test(
    'placeholder',
    t('podium.names.stillPlaceholder'),
    name => !isPlaceholderName(normalizeName(name)),
  ),
});

function NameForm({onSave}: {onSave: (name: string) => void}): ReactElement {
  const {control, handleSubmit} = useForm({
    defaultValues: {name: ''},
    resolver: yupResolver(schema),
  });
  const saveName = (): void => void handleSubmit(({name}) => onSave(name))();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('podium.names.field')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <Text variant="caption" color="textSecondary">
        {t('podium.names.hint')}
      </Text>
      <Button label={t('common.save')} onPress={saveName} />
    </>
  );
}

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
    <Sheet
      title={t('podium.names.add')}
      subtitle={joinDetails(selectedRow.name, formatPlace(selectedRow.place))}
      onClose={onClose}>
      <NameForm onSave={name => saveName(selectedRow.competitorId, name)} />
    </Sheet>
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
