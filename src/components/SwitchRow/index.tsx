import type {ReactElement} from 'react';
import {Switch} from 'react-native-paper';
import {ListRow} from 'components/List';
import {colors} from 'theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({title, subtitle, value, onChange}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          color={colors.accentText}
        />
      }
    />
  );
}
