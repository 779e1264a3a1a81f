import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from 'components/Text';
import type {ColorName} from 'theme';
import {styles} from './styles';

export function SectionLabel({
  children,
  color = 'textSecondary',
}: {
  children: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Text variant="label" color={color} style={styles.label}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Section({title, accessory, style, children}: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <SectionLabel>{title}</SectionLabel>
        {accessory}
      </View>
      {children}
    </View>
  );
}
