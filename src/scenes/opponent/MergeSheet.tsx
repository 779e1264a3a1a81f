import {useState, type ReactElement} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListGroup} from 'components/List';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useMergeOpponentMutation, type Opponent} from 'data/api/opponents';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {formatShortName} from 'i18n/formatName';
import {OpponentRow} from 'scenes/opponents/OpponentRow';
import {OpponentSearchField} from 'scenes/opponents/OpponentSearchField';
import {useOpponentSearch} from 'scenes/opponents/useOpponentSearch';

const CANDIDATE_COUNT = 6;

function DuplicatePicker({
  opponent,
  onSelect,
}: {
  opponent: Opponent;
  onSelect: (duplicate: Opponent) => void;
}): ReactElement {
  const [query, setQuery] = useState(formatShortName(opponent.name));
  const {matches = []} = useOpponentSearch(query);
  const candidates = matches.filter(({id}) => id !== opponent.id).slice(0, CANDIDATE_COUNT);
  return (
    <>
      <OpponentSearchField query={query} onChange={setQuery} />
      {candidates.length === 0 ? (
        <Text color="textSecondary">{t('opponents.noMatchMessage')}</Text>
      ) : (
        <ListGroup>
          {candidates.map(candidate => (
            <OpponentRow
              key={candidate.id}
              opponent={candidate}
              onPress={() => onSelect(candidate)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function MergeSheet({
  opponent,
  onClose,
}: {
  opponent: Opponent;
  onClose: () => void;
}): ReactElement {
  const [duplicate, setDuplicate] = useState<Opponent>();
  const [mergeOpponent, {isLoading, error}] = useMergeOpponentMutation();
  if (!duplicate) {
    return (
      <Sheet
        title={t('opponents.merge')}
        subtitle={t('opponents.mergeHint', {name: opponent.name})}
        onClose={onClose}>
        <DuplicatePicker opponent={opponent} onSelect={setDuplicate} />
      </Sheet>
    );
  }

  async function confirmMerge(duplicateId: string): Promise<void> {
    const result = await mergeOpponent({id: opponent.id, duplicateId});
    if (!result.error) {
      onClose();
    }
  }
  return (
    <ConfirmSheet
      title={t('opponents.mergeTitle', {name: opponent.name, duplicate: duplicate.name})}
      message={t('opponents.mergeMessage')}
      confirmLabel={t('opponents.mergeConfirm')}
      isLoading={isLoading}
      onConfirm={() => void confirmMerge(duplicate.id)}
      onClose={onClose}
      errorMessage={describeRequestError(error)}
    />
  );
}
