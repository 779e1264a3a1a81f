import {memo, useMemo, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {Competitor} from '@domain';
import {Chip} from 'components/Chip';
import {useMarkedCompetitorIds} from 'data/hooks/useMarks';
import {t} from 'i18n';
import {formatShortName} from 'i18n/format';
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

/** It sits outside the ranking's list, so switching competitors never scrolls the ranking. */
export const ChipBar = memo(function ChipBar({
  ringId,
  competitors,
  focusedId,
  onSelect,
}: ChipBarProps): ReactElement {
  const markedIds = useMarkedCompetitorIds(ringId);
  const chips = useMemo(() => {
    const participants = competitors.filter(({status}) => status !== 'withdrawn');
    return participants.map(competitor => ({
      competitor,
      text: formatShortName(competitor.name, participants),
    }));
  }, [competitors]);
  const {scrollViewRef, storeWidth, centerFocusedChip} = useChipCentering(
    chips.map(({competitor}) => competitor.id),
    focusedId,
  );

  // Not virtualized: FlashList's scrollToIndex can stop short when the focus changes during a scroll.
  return (
    <View role="radiogroup" aria-label={t('ringLive.competitors')} style={styles.chipBar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={centerFocusedChip}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {chips.map(({competitor, text}) => (
          <CompetitorChip
            key={competitor.id}
            competitor={competitor}
            text={text}
            isFocused={competitor.id === focusedId}
            isOwnAthlete={markedIds.includes(competitor.id)}
            onMeasure={storeWidth}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
});
