import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListGroup, ListRow} from 'components/List';
import {NameSheet} from 'components/NameSheet';
import {Sheet} from 'components/Sheet';
import {
  useDeleteOpponentMutation,
  useRenameOpponentMutation,
  type Opponent,
} from 'data/api/opponents';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {MergeSheet} from './MergeSheet';

interface OpponentSheetProps {
  opponent: Opponent;
  onClose: () => void;
}

function RenameSheet({opponent, onClose}: OpponentSheetProps): ReactElement {
  const [renameOpponent, {isLoading, error}] = useRenameOpponentMutation();
  async function saveName(name: string): Promise<void> {
    const result = await renameOpponent({id: opponent.id, name});
    if (!result.error) {
      onClose();
    }
  }
  return (
    <NameSheet
      title={t('opponents.rename')}
      onClose={onClose}
      initialName={opponent.name}
      requestError={describeRequestError(error)}
      isSaving={isLoading}
      onSave={name => void saveName(name)}
    />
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
      return <RenameSheet {...props} />;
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
