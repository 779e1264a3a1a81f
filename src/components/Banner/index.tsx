import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, type ColorName} from 'theme';
import {styles} from './styles';

const TONES = {
  warning: {text: 'warning', surface: 'warningSurface', border: 'warningBorder'},
  error: {text: 'accentText', surface: 'accentSurface', border: 'accentBorder'},
  gold: {text: 'gold', surface: 'surface', border: 'warningBorder'},
  neutral: {text: 'text', surface: 'surface', border: 'divider'},
} satisfies Record<string, Record<'text' | 'surface' | 'border', ColorName>>;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  /** Makes the whole banner a button. */
  action?: {label: string; onPress: () => void};
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: BannerProps): ReactElement {
  const {text, surface, border} = TONES[tone];
  const style = [styles.banner, {backgroundColor: colors[surface], borderColor: colors[border]}];
  const content = (
    <>
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={text} maxScale={1.3}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" maxScale={1.3}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Text
            variant="bodyStrong"
            color={tone === 'warning' ? text : 'accentText'}
            maxScale={1.3}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return action ? (
    <Touchable
      label={[title, message?.replace(/\.$/, ''), action.label].filter(Boolean).join('. ')}
      aria-live="polite"
      onPress={action.onPress}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}
