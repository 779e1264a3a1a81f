import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {getOpenConflicts, type Conflict} from '@domain';
import {Banner} from 'components/Banner';
import {ObsoleteSheet} from 'components/ObsoleteSheet';
import {SectionLabel} from 'components/Section';
import {Sheet} from 'components/Sheet';
import {useAuthorNames} from 'data/hooks/useAuthorNames';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {ConflictCard} from 'scenes/ring-live/ConflictCard';
import {BoutSides} from './BoutSides';
import {formatBoutResult, formatBoutRound} from './bracketText';
import {drawingStyles} from './drawingStyles';

interface BoutConflictSheetProps {
  view: RingView;
  /** The conflict as it was when the sheet opened. */
  openedConflict: Conflict;
  onClose: () => void;
}

export function BoutConflictSheet({
  view,
  openedConflict,
  onClose,
}: BoutConflictSheetProps): ReactElement | null {
  const submitAction = useSubmitRingAction(view.ring.id);
  const [isResolvedHere, setIsResolvedHere] = useState(false);
  // A conflict's id changes when the server confirms it, so it is found by its bouts.
  const conflict = getOpenConflicts(view).find(({entryIds}) =>
    entryIds.some(id => openedConflict.entryIds.includes(id)),
  );
  const bouts = (conflict?.entryIds ?? []).flatMap(
    boutId => view.bouts.find(({id}) => id === boutId) ?? [],
  );
  const getAuthorName = useAuthorNames(
    view.ring.id,
    bouts.map(({authorId}) => authorId),
  );
  if (!conflict) {
    return isResolvedHere ? null : <ObsoleteSheet onClose={onClose} />;
  }

  const {competitorId, round, entryIds} = conflict;
  function resolveConflict(chosenId: string): void {
    if (submitAction({type: 'resolveConflict', competitorId, round, entryIds, chosenId})) {
      setIsResolvedHere(true);
      onClose();
    }
  }

  const isEditable = canScore(view);
  return (
    <Sheet
      title={t('bracket.conflict.title')}
      subtitle={t(isEditable ? 'bracket.conflict.subtitle' : 'ringLive.conflict.watcherHint')}
      onClose={onClose}>
      {entryIds.join() !== openedConflict.entryIds.join() && (
        <Banner tone="warning" icon="refresh" title={t('bracket.conflict.changed')} />
      )}
      {bouts.map(bout => {
        const label = t('bracket.conflict.use', {result: formatBoutResult(view, bout)});
        return (
          <ConflictCard
            key={bout.id}
            authorName={getAuthorName(bout.authorId)}
            createdAt={bout.createdAt}
            action={isEditable ? {label, onPress: () => resolveConflict(bout.id)} : undefined}>
            <SectionLabel>{formatBoutRound(view, bout)}</SectionLabel>
            <View style={drawingStyles.card}>
              <BoutSides view={view} bout={bout} isShort />
            </View>
          </ConflictCard>
        );
      })}
    </Sheet>
  );
}
