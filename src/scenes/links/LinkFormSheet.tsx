import {useEffect, type ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {RELATIONSHIPS} from '@domain';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/Chip';
import {FormSheet} from 'components/FormSheet';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {FieldError, FormField} from 'components/TextField';
import type {RosterAthlete} from 'data/api/athletes';
import {t} from 'i18n';
import {useLinkFormViewModel, type LinkFormViewModel} from './useLinkFormViewModel';

interface LinkFieldsProps {
  athletes: RosterAthlete[];
  viewModel: LinkFormViewModel;
  onDirtyChange: (isDirty: boolean) => void;
}

function LinkFields({athletes, viewModel, onDirtyChange}: LinkFieldsProps): ReactElement {
  const {control, requestError} = viewModel;
  const email = useWatch({control, name: 'email'});
  useEffect(() => void onDirtyChange(email.trim() !== ''), [email, onDirtyChange]);
  const isInvitation = athletes.length > 0;
  const relationshipLabel = t(
    isInvitation ? 'links.form.theirRelationship' : 'links.form.ownRelationship',
  );
  return (
    <>
      {isInvitation && (
        <Section title={t('links.form.athlete')}>
          <Controller
            control={control}
            name="athleteId"
            render={({field, fieldState: {error}}) => (
              <>
                <ChipGroup
                  label={t('links.form.athlete')}
                  options={athletes.map(({id, name}) => ({value: id, text: name}))}
                  value={field.value}
                  onChange={field.onChange}
                />
                <FieldError message={error?.message} />
              </>
            )}
          />
        </Section>
      )}
      <Section title={t('links.form.email')}>
        <FormField
          control={control}
          name="email"
          label={t('links.form.email')}
          placeholder={t('links.form.emailPlaceholder')}
          error={requestError}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <Section title={relationshipLabel}>
        <Controller
          control={control}
          name="relationship"
          render={({field}) => (
            <ChipGroup
              label={relationshipLabel}
              options={RELATIONSHIPS.map(value => ({
                value,
                text: t(`links.relationships.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Text variant="caption" color="textSecondary">
        {t(isInvitation ? 'links.form.inviteHint' : 'links.form.askHint')}
      </Text>
    </>
  );
}

interface LinkFormSheetProps {
  /** The athletes whom an invitation can share. With none, the form asks another owner. */
  athletes: RosterAthlete[];
  onClose: () => void;
}

export function LinkFormSheet({athletes, onClose}: LinkFormSheetProps): ReactElement {
  const viewModel = useLinkFormViewModel(athletes, onClose);
  const isInvitation = athletes.length > 0;
  return (
    <FormSheet
      discardTitle={t('links.form.discardTitle')}
      title={t(isInvitation ? 'links.invite' : 'links.ask')}
      onClose={onClose}
      footer={
        <Button
          label={t(isInvitation ? 'links.form.sendInvitation' : 'links.form.sendRequest')}
          isLoading={viewModel.isSending}
          onPress={viewModel.sendLink}
        />
      }>
      {onDirtyChange => (
        <LinkFields athletes={athletes} viewModel={viewModel} onDirtyChange={onDirtyChange} />
      )}
    </FormSheet>
  );
}
