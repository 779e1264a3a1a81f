import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RING_FORMATS} from '@domain';
import {Button} from 'components/Button';
import {ListGroup} from 'components/List';
import {Section} from 'components/Section';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import {CompetitorCheckbox} from './CompetitorCheckbox';
import {EventOption} from './EventOption';
import {styles} from './styles';
import {useNextEventViewModel} from './useNextEventViewModel';

interface NextEventSheetProps {
  view: RingView;
  onClose: () => void;
}

/** Starts the group's next event, or opens it when the group already has it. */
export function NextEventSheet({view, onClose}: NextEventSheetProps): ReactElement {
  const viewModel = useNextEventViewModel(view, onClose);
  const {isStarted, competingCount} = viewModel;
  const event = formatEventType(viewModel.eventType);
  const isNobodyCompeting = !isStarted && competingCount === 0;

  const footer = (
    <>
      <FieldError message={isNobodyCompeting ? t('nextEvent.nobodyCompeting') : undefined} />
      {!isStarted && viewModel.willSwitchRing && (
        <Text variant="caption" color="warning" maxScale={1.15}>
          {t('nextEvent.switchNotice')}
        </Text>
      )}
      <Button
        label={t(isStarted ? 'nextEvent.open' : 'nextEvent.start', {event})}
        isDisabled={isNobodyCompeting}
        onPress={viewModel.submitChoice}
      />
    </>
  );

  return (
    <Sheet
      title={t('nextEvent.title')}
      subtitle={t('nextEvent.subtitle')}
      onClose={onClose}
      footer={footer}>
      <View role="radiogroup" aria-label={t('nextEvent.event')} style={styles.events}>
        {viewModel.eventOptions.map(option => (
          <EventOption
            key={option.eventType}
            {...option}
            isSelected={option.eventType === viewModel.eventType}
            onPress={() => viewModel.setEventType(option.eventType)}
          />
        ))}
      </View>
      {isStarted && <Text color="textSecondary">{t('nextEvent.alreadyStarted', {event})}</Text>}
      {!isStarted && viewModel.eventType === 'one_steps' && (
        <SegmentedControl
          label={t('nextEvent.format')}
          options={RING_FORMATS.map(value => ({value, text: t(`createRing.formats.${value}`)}))}
          value={viewModel.format}
          onChange={viewModel.setFormat}
        />
      )}
      {!isStarted && (
        <Section
          title={t('nextEvent.competitors')}
          accessory={
            <Text variant="label" color="textSecondary">
              {t('nextEvent.competitorCount', {
                count: competingCount,
                total: view.competitors.length,
              })}
            </Text>
          }>
          <ListGroup>
            {view.competitors.map(({id, name}) => (
              <CompetitorCheckbox
                key={id}
                name={name}
                isChecked={!viewModel.withdrawnIds.includes(id)}
                onPress={() => viewModel.toggleCompetitor(id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
