import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from 'components/Button';
import {FormSheet} from 'components/FormSheet';
import {ListGroup, ListRow} from 'components/List';
import {Section} from 'components/Section';
import {SwitchRow} from 'components/SwitchRow';
import {TextField} from 'components/TextField';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {RosterSection} from 'scenes/marks';
import {OpponentSuggestions} from 'scenes/opponents/OpponentSuggestions';
import {styles} from './styles';
import {useAddCompetitorsViewModel} from './useAddCompetitorsViewModel';

interface AddCompetitorsSheetProps {
  view: RingView;
  onClose: () => void;
}

function NameListForm({
  view,
  onDirtyChange,
  onClose,
}: AddCompetitorsSheetProps & {onDirtyChange: (isDirty: boolean) => void}): ReactElement {
  const viewModel = useAddCompetitorsViewModel(view, onDirtyChange, onClose);
  const {text, plannedNames, errorMessage} = viewModel;
  const lastLineStart = text.lastIndexOf('\n') + 1;
  return (
    <>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.form}
        keyboardShouldPersistTaps="handled">
        <TextField
          label={t('competitors.names')}
          placeholder={t('competitors.namesPlaceholder')}
          value={text}
          error={errorMessage}
          onChangeText={viewModel.changeText}
          multiline
          autoCapitalize="words"
          autoCorrect={false}
        />
        {!view.ring.isPractice && (
          <OpponentSuggestions
            query={text.slice(lastLineStart)}
            usedNames={[...view.competitors, ...plannedNames].map(({name}) => name)}
            onSelect={name => viewModel.changeText(`${text.slice(0, lastLineStart)}${name}\n`)}
          />
        )}
        {plannedNames.length === 0 && !view.ring.isPractice && (
          <RosterSection view={view} onAdded={onClose} />
        )}
        {plannedNames.length > 0 && !errorMessage && (
          <Section title={t('competitors.preview')}>
            <ListGroup>
              {viewModel.hasPlaceholders && (
                <SwitchRow
                  title={t('competitors.fillPlaceholders')}
                  value={viewModel.fillsPlaceholders}
                  onChange={viewModel.setFillsPlaceholders}
                />
              )}
              {plannedNames.map(({name, placeholder}, index) => (
                <ListRow
                  key={index}
                  icon="account-outline"
                  title={name}
                  subtitle={placeholder && t('competitors.replaces', {name: placeholder.name})}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScrollView>
      {plannedNames.length > 0 ? (
        <Button
          label={t('competitors.addCount', {count: plannedNames.length})}
          isDisabled={errorMessage !== undefined}
          onPress={viewModel.addNames}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('competitors.addUnnamed')}
          onPress={viewModel.addPlaceholder}
        />
      )}
    </>
  );
}

export function AddCompetitorsSheet({view, onClose}: AddCompetitorsSheetProps): ReactElement {
  return (
    <FormSheet
      title={t('competitors.add')}
      discardTitle={t('competitors.discardTitle')}
      isScrollable={false}
      onClose={onClose}>
      {onDirtyChange => (
        <NameListForm view={view} onDirtyChange={onDirtyChange} onClose={onClose} />
      )}
    </FormSheet>
  );
}
