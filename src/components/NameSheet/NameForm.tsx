import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {object} from 'yup';
import {normalizeName} from '@domain';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {FormField} from 'components/TextField';
import {nameSchema} from 'data/validation';
import {t} from 'i18n';

export interface NameFormProps {
  initialName?: string;
  /** Replaces `nameSchema`, to add a rule. */
  schema?: typeof nameSchema;
  requestError?: string;
  isSaving?: boolean;
  /** Renders between the field and the buttons. */
  renderHint?: (typedName: string, setName: (name: string) => void) => ReactNode;
  onSave: (name: string) => void;
  /** Adds a second button, which also clears the field. */
  onSaveAndNext?: (name: string) => void;
}

export function NameForm({
  initialName = '',
  schema = nameSchema,
  requestError,
  isSaving,
  renderHint,
  onSave,
  onSaveAndNext,
  onDirtyChange,
}: NameFormProps & {onDirtyChange: (isDirty: boolean) => void}): ReactElement {
  const {control, handleSubmit, reset, setValue} = useForm({
    defaultValues: {name: initialName},
    resolver: yupResolver(object({name: schema})),
  });
  const typedName = useWatch({control, name: 'name'});
  const isDirty = !['', initialName].includes(normalizeName(typedName));
  useEffect(() => void onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const saveName = handleSubmit(({name}) => onSave(normalizeName(name)));
  // The field stays mounted, so that the keyboard stays open for the next name.
  const saveAndClearName = handleSubmit(({name}) => {
    onSaveAndNext?.(normalizeName(name));
    reset({name: ''});
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        error={requestError}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={onSaveAndNext ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => void (onSaveAndNext ? saveAndClearName() : saveName())}
      />
      {renderHint?.(typedName, name => setValue('name', name))}
      <Row gap="sm" align="stretch">
        <Button
          isFlexible
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => void saveName()}
        />
        {onSaveAndNext && (
          <Button
            isFlexible
            variant="inverse"
            label={t('ringLive.keypad.saveAndNext')}
            onPress={() => void saveAndClearName()}
          />
        )}
      </Row>
    </>
  );
}
