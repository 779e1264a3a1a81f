import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {createNameKey} from '@domain';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {styles} from './styles';
import {useOpponentSearch} from './useOpponentSearch';

const SUGGESTION_COUNT = 12;

interface OpponentSuggestionsProps {
  query: string;
  /** Names that are in the ring already. */
  usedNames: string[];
  onSelect: (name: string) => void;
}

/** Saved opponents that match what is being typed, to reuse with one tap. */
export function OpponentSuggestions({
  query,
  usedNames,
  onSelect,
}: OpponentSuggestionsProps): ReactElement | null {
  const {matches = []} = useOpponentSearch(query);
  const usedKeys = new Set(usedNames.map(createNameKey));
  const suggestions = matches
    .slice(0, SUGGESTION_COUNT + usedNames.length)
    .filter(({name}) => !usedKeys.has(createNameKey(name)))
    .slice(0, SUGGESTION_COUNT);
  return suggestions.length === 0 ? null : (
    <Section title={t('opponents.suggestions')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.suggestions}>
        {suggestions.map(({id, name}) => (
          <Touchable
            key={id}
            label={t('opponents.useName', {name})}
            onPress={() => onSelect(name)}
            style={styles.suggestion}>
            <Text variant="captionStrong">{name}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}
