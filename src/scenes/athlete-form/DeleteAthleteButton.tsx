import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useDeleteAthleteMutation, type RosterAthlete} from 'data/api/athletes';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';

interface DeleteAthleteButtonProps {
  athlete: RosterAthlete;
  onDeleted: () => void;
}

export function DeleteAthleteButton({athlete, onDeleted}: DeleteAthleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAthlete, {isLoading, error}] = useDeleteAthleteMutation();
  const confirmDeletion = async (): Promise<void> => {
    if (!(await deleteAthlete(athlete.id)).error) {
      onDeleted();
    }
  };
  return (
    <>
      <Button
        label={t('athletes.form.delete')}
        variant="text"
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('athletes.form.deleteTitle', {name: athlete.name})}
          message={t('athletes.form.deleteMessage')}
          confirmLabel={t('athletes.form.confirmDelete')}
          isLoading={isLoading}
          onConfirm={() => void confirmDeletion()}
          onClose={() => setIsConfirming(false)}
          errorMessage={describeRequestError(error)}
        />
      )}
    </>
  );
}
