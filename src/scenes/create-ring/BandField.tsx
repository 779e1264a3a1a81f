import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import {isValidName, normalizeName} from '@domain';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FieldError, TextField} from 'components/TextField';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import type {RingFormValues} from './ringForm';
import {styles} from './styles';

type BandName = 'ageBand' | 'rankBand';

interface CustomBandFormProps {
  name: BandName;
  initialText: string;
  onSubmit: (band: string) => void;
}

function CustomBandForm({name, initialText, onSubmit}: CustomBandFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = isValidName(text);
  const submitText = (): void => (isValid ? onSubmit(normalizeName(text)) : setWasSubmitted(true));
  return (
    <Section title={t('createRing.customBand')}>
      <Row gap="sm" align="flex-start">
        <View style={styles.fill}>
          <TextField
            label={t(`createRing.${name}.example`)}
            value={text}
            onChangeText={setText}
            error={wasSubmitted && !isValid ? t('errors.invalid_name') : undefined}
            enterKeyHint="done"
            onSubmitEditing={submitText}
          />
        </View>
        <Button label={t('createRing.useCustomBand')} variant="secondary" onPress={submitText} />
      </Row>
    </Section>
  );
}

interface BandFieldProps {
  control: Control<RingFormValues>;
  name: BandName;
  bands: readonly string[];
}

/** One of `bands`, or custom text for rings that were merged on the day. */
export function BandField({control, name, bands}: BandFieldProps): ReactElement {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`createRing.${name}.name`);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectBand(band: string): void {
    field.onChange(band);
    setIsOpen(false);
  }

  return (
    <View style={styles.band}>
      <Touchable
        label={field.value ? `${title}, ${field.value}` : title}
        onPress={openSheet}
        style={[styles.select, fieldState.invalid && styles.invalidSelect]}>
        <Text color={field.value ? 'text' : 'textSecondary'} maxScale={1.15} style={styles.fill}>
          {field.value || title}
        </Text>
        <Icon name="chevron-down" size={22} />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      {isOpen && (
        <Sheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={
            <CustomBandForm
              name={name}
              initialText={bands.includes(field.value) ? '' : field.value}
              onSubmit={selectBand}
            />
          }>
          <ChipGroup
            label={title}
            options={bands.map(band => ({value: band, text: band}))}
            value={field.value}
            onChange={selectBand}
          />
        </Sheet>
      )}
    </View>
  );
}
