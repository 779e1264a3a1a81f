import {memo, useDeferredValue, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {Competitor} from '@domain';
import {Chip} from 'components/Chip';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {t} from 'i18n';
import {createShortNameFormatter} from 'i18n/formatName';
import {styles} from './styles';
import {useChipCentering} from './useChipCentering';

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
  onMeasure: (competitorId: string, width: number) => void;
  onSelect: (competitorId: string) => void;
}

const CompetitorChip = memo(function CompetitorChip({
  competitor: {id, name, status},
  text,
  isFocused,
  isOwnAthlete,
  onMeasure,
  onSelect,
}: CompetitorChipProps): ReactElement {
  const isScored = status !== 'waiting';
  return (
    <View style={styles.chip} onLayout={event => onMeasure(id, event.nativeEvent.layout.width)}>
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

// Not virtualized: FlashList's scrollToIndex can stop short when the focus changes during a scroll.
const ChipList = memo(function ChipList({
  ringId,
  competitors,
  focusedId,
  onSelect,
}: ChipBarProps): ReactElement {
  const markedIds = useMarkedCompetitorIds(ringId);
  const participants = competitors.filter(({status}) => status !== 'withdrawn');
  const formatShortName = createShortNameFormatter(participants);
  const {scrollViewRef, storeWidth, scheduleCentering} = useChipCentering(
    participants.map(({id}) => id),
    focusedId,
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onContentSizeChange={scheduleCentering}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {participants.map(competitor => (
        <CompetitorChip
          key={competitor.id}
          competitor={competitor}
          text={formatShortName(competitor.name)}
          isFocused={competitor.id === focusedId}
          isOwnAthlete={markedIds.includes(competitor.id)}
          onMeasure={storeWidth}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
});

/** It sits outside the ranking's list, so switching competitors never scrolls the ranking. */
export function ChipBar({competitors, focusedId, ...props}: ChipBarProps): ReactElement {
  // The chips render after the ranking has been painted, also when the ring opens.
  const deferredCompetitors = useDeferredValue(competitors, []);
  const deferredFocusedId = useDeferredValue(focusedId);
  return (
    <View role="radiogroup" aria-label={t('ringLive.competitors')} style={styles.chipBar}>
      <ChipList competitors={deferredCompetitors} focusedId={deferredFocusedId} {...props} />
    </View>
  );
}
