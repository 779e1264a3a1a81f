import {useState, type ReactElement} from 'react';
import {isPlaceholderName, type Competitor} from '@domain';
import {NameSheet} from 'components/NameSheet';
import {useSubmitRingAction} from 'data/hooks/useRing';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {OpponentSuggestions} from 'scenes/opponents/OpponentSuggestions';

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
    <NameSheet
      title={t('competitors.renameTitle', {name: competitor.name})}
      onClose={onClose}
      initialName={isUnnamed ? '' : competitor.name}
      renderHint={(typedName, setName) =>
        !view.ring.isPractice && (
          <OpponentSuggestions
            query={typedName}
            usedNames={view.competitors.map(({name}) => name)}
            onSelect={setName}
          />
        )
      }
      onSave={name => renameCompetitor(name) && onClose()}
      onSaveAndNext={nextUnnamed && (name => renameCompetitor(name) && setCompetitor(nextUnnamed))}
    />
  );
}
