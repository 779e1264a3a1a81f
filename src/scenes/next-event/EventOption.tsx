import type {ReactElement} from 'react';
import type {EventType} from '@domain';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import {styles} from './styles';

interface EventOptionProps {
  eventType: EventType;
  isStarted: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function EventOption({
  eventType,
  isStarted,
  isSelected,
  onPress,
}: EventOptionProps): ReactElement {
  const text = formatEventType(eventType);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isStarted ? t('nextEvent.alreadyStartedLabel', {event: text}) : text}
      onPress={onPress}
      style={[styles.event, isSelected && styles.selectedEvent]}>
      {isStarted && <Icon name="check" color={isSelected ? 'text' : 'success'} size={18} />}
      <Text variant="captionStrong" align="center" maxScale={1.3} style={styles.eventText}>
        {text}
      </Text>
    </Touchable>
  );
}
