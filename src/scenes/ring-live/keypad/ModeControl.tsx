import {memo, type ReactElement} from 'react';
import {SegmentedControl} from 'components/SegmentedControl';
import type {KeypadMode} from 'data/redux/slices/preferences';
import {t} from 'i18n';

const MODES = ['typed', 'nine_point', 'digit'] as const;

interface ModeControlProps {
  mode: KeypadMode;
  onChange: (mode: KeypadMode) => void;
}

export const ModeControl = memo(function ModeControl({
  mode,
  onChange,
}: ModeControlProps): ReactElement {
  return (
    <SegmentedControl
      label={t('ringLive.keypad.mode')}
      options={MODES.map(value => ({value, text: t(`ringLive.keypad.modes.${value}`)}))}
      value={mode}
      onChange={onChange}
    />
  );
});
