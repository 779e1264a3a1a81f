import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Switch} from 'react-native-paper';
import type {IconName} from 'components/Icon';
import {ListRow} from 'components/List';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme';
import {styles} from './styles';

interface SwitchRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself only draws the value. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={rowProps.title}
      onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.switch}>
            <Switch
              value={value}
              color={colors.text}
              thumbColor={colors.text}
              trackColor={{true: colors.accent, false: colors.inputBorder}}
              ios_backgroundColor={colors.inputBorder}
            />
          </View>
        }
      />
    </Touchable>
  );
}
