import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Competitor} from '@domain';
import {Chip} from 'components/Chip';
import {t} from 'i18n';
import {formatShortName} from 'i18n/format';
import {styles} from './styles';

interface ChipBarProps {
  competitors: Competitor[];
  focusedId: string | undefined;
  onSelect: (competitorId: string) => void;
}

interface CompetitorChipProps {
  competitor: Competitor;
  text: string;
  isFocused: boolean;
  onSelect: (competitorId: string) => void;
}

const CompetitorChip = memo(function CompetitorChip({
  competitor: {id, name, status},
  text,
  isFocused,
  onSelect,
}: CompetitorChipProps): ReactElement {
  const isScored = status !== 'waiting';
  return (
    <View style={styles.chip}>
      <Chip
        text={text}
        label={isScored ? `${name}, ${t('ringLive.scored')}` : name}
        icon={isScored ? 'check' : undefined}
        iconColor="success"
        isSelected={isFocused}
        onPress={() => onSelect(id)}
      />
    </View>
  );
});

/** It sits outside the ranking's list, so switching competitors never scrolls the ranking. */
export function ChipBar({competitors, focusedId, onSelect}: ChipBarProps): ReactElement {
  const listRef = useRef<FlashListRef<Competitor>>(null);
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
      <FlashList
        ref={listRef}
        horizontal
        data={participants}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <CompetitorChip
            competitor={item}
            text={formatShortName(item.name, participants)}
            isFocused={item.id === focusedId}
            onSelect={onSelect}
          />
        )}
        onLoad={() => revealFocusedChip(false)}
        maintainVisibleContentPosition={{disabled: true}}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
}
