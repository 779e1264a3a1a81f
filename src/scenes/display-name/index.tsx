import type {ReactElement} from 'react';
import {Illustration} from 'assets/illustrations';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {DisplayNameField} from './DisplayNameField';
import {useDisplayNameViewModel} from './useDisplayNameViewModel';

export function DisplayNameScreen(): ReactElement {
  const viewModel = useDisplayNameViewModel();
  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          isLoading={viewModel.isSaving}
          onPress={viewModel.saveName}
        />
      }>
      <Illustration name="bow" size={112} />
      <Text role="heading" variant="heading">
        {t('auth.nameTitle')}
      </Text>
      <Text color="textSecondary">{t('auth.nameHint')}</Text>
      <Section title={t('auth.name')}>
        <DisplayNameField viewModel={viewModel} />
      </Section>
    </Screen>
  );
}
