import {yupResolver} from '@hookform/resolvers/yup';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';
import {normalizeName} from '@domain';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListGroup, ListRow} from 'components/List';
import {Sheet} from 'components/Sheet';
import {FormField} from 'components/TextField';
import {
  useDeleteOpponentMutation,
  useRenameOpponentMutation,
  type Opponent,
} from 'data/api/opponents';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {nameSchema} from 'data/validation';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {MergeSheet} from './MergeSheet';

const schema = object({name: nameSchema});

export interface OpponentSheetProps {
  opponent: Opponent;
  onClose: () => void;
}

function RenameForm({opponent, onClose}: OpponentSheetProps): ReactElement {
  const [renameOpponent, {isLoading, error}] = useRenameOpponentMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {name: opponent.name},
    resolver: yupResolver(schema),
  });
  const saveName = handleSubmit(async ({name}) => {
    const result = await renameOpponent({id: opponent.id, name: normalizeName(name)});
    if (!result.error) {
      onClose();
    }
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('competitors.name')}
        error={describeRequestError(error)}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void saveName()}
      />
      <Button label={t('common.save')} isLoading={isLoading} onPress={() => void saveName()} />
    </>
  );
}

function DeleteSheet({opponent, onClose}: OpponentSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const [deleteOpponent, {isLoading, error}] = useDeleteOpponentMutation();
  async function confirmDeletion(): Promise<void> {
    const result = await deleteOpponent(opponent.id);
    if (!result.error) {
      navigation.goBack();
    }
  }
  return (
    <ConfirmSheet
      title={t('opponents.deleteTitle', {name: opponent.name})}
      message={t('opponents.deleteMessage')}
      confirmLabel={t('opponents.delete')}
      isLoading={isLoading}
      onConfirm={() => void confirmDeletion()}
      onClose={onClose}
      errorMessage={describeRequestError(error)}
    />
  );
}

export function OpponentMenu(props: OpponentSheetProps): ReactElement {
  const {opponent, onClose} = props;
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  const [step, setStep] = useState<'menu' | 'rename' | 'merge' | 'delete'>('menu');
  switch (step) {
    case 'rename':
      return (
        <Sheet title={t('opponents.rename')} onClose={onClose}>
          <RenameForm {...props} />
        </Sheet>
      );
    case 'merge':
      return <MergeSheet {...props} />;
    case 'delete':
      return <DeleteSheet {...props} />;
    case 'menu':
      return (
        <Sheet title={opponent.name} onClose={onClose}>
          <ListGroup>
            {isPremium && (
              <ListRow
                icon="pencil-outline"
                title={t('opponents.rename')}
                onPress={() => setStep('rename')}
              />
            )}
            {isPremium && (
              <ListRow
                icon="call-merge"
                title={t('opponents.merge')}
                onPress={() => setStep('merge')}
              />
            )}
            <ListRow
              icon="delete-outline"
              titleColor="accentText"
              title={t('opponents.delete')}
              trailing={null}
              onPress={() => setStep('delete')}
            />
          </ListGroup>
        </Sheet>
      );
  }
}
