import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {spacing} from 'theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** `stretch` gives buttons side by side one height. */
  align?: 'center' | 'stretch' | 'flex-start' | 'flex-end';
}

export function Row({gap = 'md', align = 'center', style, ...props}: RowProps): ReactElement {
  return (
    <View
      style={[{flexDirection: 'row', alignItems: align, gap: spacing[gap]}, style]}
      {...props}
    />
  );
}
