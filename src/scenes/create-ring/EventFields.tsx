import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {RING_FORMATS, type EventType} from '@domain';
import {ChipGroup} from 'components/Chip';
import {Section} from 'components/Section';
import {SegmentedControl} from 'components/SegmentedControl';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import type {RingFormValues} from './ringForm';

const STYLED_CATEGORIES = ['forms', 'weapons'] as const;
const STYLES = ['traditional', 'creative', 'xtreme'] as const;
const UNSTYLED_EVENT_TYPES: EventType[] = ['point_sparring', 'combat_weapons', 'one_steps'];

/** Shows the nine event types as five chips, two of which have three styles. */
export function EventFields({control}: {control: Control<RingFormValues>}): ReactElement {
  const {field: eventType} = useController({control, name: 'eventType'});
  const {field: format} = useController({control, name: 'format'});
  const selectedCategory = STYLED_CATEGORIES.find(name => eventType.value.startsWith(name));
  const selectedStyle = STYLES.find(name => eventType.value.endsWith(name)) ?? 'traditional';
  return (
    <Section title={t('createRing.event')}>
      <ChipGroup<EventType>
        label={t('createRing.event')}
        options={[
          ...STYLED_CATEGORIES.map(category => ({
            value: `${category}_${selectedStyle}` as const,
            text: t(`createRing.categories.${category}`),
          })),
          ...UNSTYLED_EVENT_TYPES.map(value => ({value, text: formatEventType(value)})),
        ]}
        value={eventType.value}
        onChange={eventType.onChange}
      />
      {selectedCategory && (
        <SegmentedControl<EventType>
          label={t('createRing.style')}
          options={STYLES.map(style => ({
            value: `${selectedCategory}_${style}`,
            text: t(`createRing.styles.${style}`),
          }))}
          value={eventType.value}
          onChange={eventType.onChange}
        />
      )}
      {eventType.value === 'one_steps' && (
        <SegmentedControl
          label={t('createRing.format')}
          options={RING_FORMATS.map(value => ({value, text: t(`createRing.formats.${value}`)}))}
          value={format.value}
          onChange={format.onChange}
        />
      )}
    </Section>
  );
}
