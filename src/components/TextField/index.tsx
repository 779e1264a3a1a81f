import {useState, type ReactElement, type ReactNode} from 'react';
import {useController, type Control, type FieldValues, type Path} from 'react-hook-form';
import {TextInput, View, type TextInputProps} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, useTypography, type TextVariant} from 'theme';
import {styles} from './styles';

export interface TextFieldProps extends TextInputProps {
  /** Read by screen readers, and the default placeholder. A Section around the field shows it above. */
  label: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  variant?: TextVariant;
}

export function FieldError({message}: {message: string | undefined}): ReactElement | null {
  return message ? (
    <Text role="alert" variant="captionStrong" color="accentText">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  error,
  icon,
  trailing,
  variant = 'body',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const typography = useTypography(variant);
  // A line height shifts the text of a one-line input down on iOS.
  const {lineHeight: _lineHeight, ...font} = typography.style;
  return (
    <View style={styles.field}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {icon && <Icon name={icon} color="textSecondary" size={22} />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
          style={[styles.input, font, props.multiline && styles.multilineInput, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A TextField bound to a react-hook-form field. Its validation error takes precedence over `error`. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
