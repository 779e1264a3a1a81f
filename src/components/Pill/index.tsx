import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, sizes, type ColorName} from 'theme';
import {styles} from './styles';

const TONES = {
  neutral: {text: 'textSecondary', surface: 'surfaceRaised'},
  strong: {text: 'text', surface: 'surfaceRaised'},
  success: {text: 'success', surface: 'surfaceRaised'},
  warning: {text: 'warning', surface: 'warningSurface'},
  accent: {text: 'text', surface: 'accent'},
} satisfies Record<string, {text: ColorName; surface: ColorName}>;

interface PillProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A short status. It is not a control. */
export const Pill = memo(function Pill({text, tone = 'neutral', icon}: PillProps): ReactElement {
  const toneColors = TONES[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[toneColors.surface]}]}>
      {icon && (
        <Icon name={icon} color={toneColors.text} size={icon === 'circle' ? 10 : sizes.smallIcon} />
      )}
      <Text variant="label" color={toneColors.text} maxScale={1.2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
});
