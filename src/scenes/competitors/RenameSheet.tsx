import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {object} from 'yup';
import {isPlaceholderName, normalizeName, type Competitor} from '@domain';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {FormField} from 'components/TextField';
import {useSubmitRingAction} from 'data/hooks/useRing';
import type {RingView} from 'data/redux/slices/rings';
import {nameSchema} from 'data/validation';
import {t} from 'i18n';
import {OpponentSuggestions} from 'scenes/opponents/OpponentSuggestions';

const schema = object({name: nameSchema});

interface NameFormProps {
  view: RingView;
  initialName: string;
  onSave: (name: string) => void;
  onSaveAndNext?: (name: string) => void;
}

function NameForm({view, initialName, onSave, onSaveAndNext}: NameFormProps): ReactElement {
  const {control, handleSubmit, reset, setValue} = useForm({
    defaultValues: {name: initialName},
    resolver: yupResolver(schema),
  });
  const typedName = useWatch({control, name: 'name'});
  const saveName = handleSubmit(({name}) => onSave(normalizeName(name)));
  // The field stays mounted, so that the keyboard stays open for the next name.
  const saveAndContinue = handleSubmit(({name}) => {
    onSaveAndNext?.(normalizeName(name));
    reset({name: ''});
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('competitors.name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={onSaveAndNext ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => void (onSaveAndNext ? saveAndContinue() : saveName())}
      />
      {!view.ring.isPractice && (
        <OpponentSuggestions
          query={typedName}
          usedNames={view.competitors.map(({name}) => name)}
          onSelect={name => setValue('name', name)}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button isFlexible label={t('common.save')} onPress={() => void saveName()} />
        {onSaveAndNext && (
          <Button
            isFlexible
            variant="inverse"
            label={t('ringLive.keypad.saveAndNext')}
            onPress={() => void saveAndContinue()}
          />
        )}
      </Row>
    </>
  );
}

interface RenameSheetProps {
  view: RingView;
  competitor: Competitor;
  onClose: () => void;
}

export function RenameSheet({
  view,
  competitor: firstCompetitor,
  onClose,
}: RenameSheetProps): ReactElement {
  const submitAction = useSubmitRingAction(view.ring.id);
  const [competitor, setCompetitor] = useState(firstCompetitor);
  const isUnnamed = isPlaceholderName(competitor.name);
  const nextUnnamed = isUnnamed
    ? view.competitors.find(({name, order}) => order > competitor.order && isPlaceholderName(name))
    : undefined;
  const renameCompetitor = (name: string): boolean =>
    submitAction({type: 'renameCompetitor', competitorId: competitor.id, name});
  return (
    <Sheet title={t('competitors.renameTitle', {name: competitor.name})} onClose={onClose}>
      <NameForm
        view={view}
        initialName={isUnnamed ? '' : competitor.name}
        onSave={name => renameCompetitor(name) && onClose()}
        onSaveAndNext={
          nextUnnamed && (name => renameCompetitor(name) && setCompetitor(nextUnnamed))
        }
      />
    </Sheet>
  );
}
