import {memo, useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Competitor} from '@domain';
import {Chip} from 'components/Chip';
import {VirtualList, type VirtualListRef} from 'components/VirtualList';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {t} from 'i18n';
import {formatShortName} from 'i18n/format';
import {styles} from './styles';

interface ChipBarProps {
  ringId: string;
  competitors: Competitor[];
  focusedId: string | undefined;
  onSelect: (competitorId: string) => void;
}

interface CompetitorChipProps {
  competitor: Competitor;
  text: string;
  isFocused: boolean;
  isOwnAthlete: boolean;
  onSelect: (competitorId: string) => void;
}

const CompetitorChip = memo(function CompetitorChip({
  competitor: {id, name, status},
  text,
  isFocused,
  isOwnAthlete,
  onSelect,
}: CompetitorChipProps): ReactElement {
  const isScored = status !== 'waiting';
  return (
    <View style={styles.chip}>
      <Chip
        text={text}
        label={[
          name,
          isScored && t('ringLive.scored'),
          isOwnAthlete && t('athletes.marks.yourAthlete'),
        ]
          .filter(Boolean)
          .join(', ')}
        isStarred={isOwnAthlete}
        icon={isScored ? 'check' : undefined}
        iconColor="success"
        isSelected={isFocused}
        onPress={() => onSelect(id)}
      />
    </View>
  );
});

/** It sits outside the ranking's list, so switching competitors never scrolls the ranking. */
export const ChipBar = memo(function ChipBar({
  ringId,
  competitors,
  focusedId,
  onSelect,
}: ChipBarProps): ReactElement {
  const markedIds = useMarkedCompetitorIds(ringId);
  const listRef = useRef<VirtualListRef<Competitor>>(null);
  const participants = competitors.filter(({status}) => status !== 'withdrawn');
  const focusedIndex = participants.findIndex(({id}) => id === focusedId);

  function revealFocusedChip(animated: boolean): void {
    if (focusedIndex >= 0) {
      void listRef.current?.scrollToIndex({index: focusedIndex, viewPosition: 0.5, animated});
    }
  }
  const onFocusChange = useEffectEvent(() => revealFocusedChip(true));
  useEffect(() => onFocusChange(), [focusedIndex]);

  return (
    <View role="radiogroup" aria-label={t('ringLive.competitors')} style={styles.chipBar}>
      <VirtualList
        ref={listRef}
        horizontal
        data={participants}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <CompetitorChip
            competitor={item}
            text={formatShortName(item.name, participants)}
            isFocused={item.id === focusedId}
            isOwnAthlete={markedIds.includes(item.id)}
            onSelect={onSelect}
          />
        )}
        onLoad={() => revealFocusedChip(false)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
});
