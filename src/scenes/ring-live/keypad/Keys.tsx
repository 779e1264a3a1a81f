import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {fromTenths} from '@domain';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {KeypadMode} from 'data/redux/slices/preferences';
import {t} from 'i18n';
import {formatScore} from 'i18n/format';
import type {KeypadInput} from './keypadState';
import {styles} from './styles';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

interface KeysProps {
  mode: KeypadMode;
  isCompact: boolean;
  onPress: (input: KeypadInput) => void;
}

function describeDigitKey(mode: KeypadMode, digit: number): {text: string; input: KeypadInput} {
  if (mode === 'nine_point') {
    const score = fromTenths(90 + digit);
    return {text: formatScore(score), input: {type: 'score', score}};
  }
  const text = String(digit);
  return {
    text,
    input: mode === 'digit' ? {type: 'score', score: digit} : {type: 'character', character: text},
  };
}

export const Keys = memo(function Keys({mode, isCompact, onPress}: KeysProps): ReactElement {
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: number): ReactElement {
    const {text, input} = describeDigitKey(mode, digit);
    return (
      <Touchable
        key={digit}
        label={text}
        onPress={() => onPress(input)}
        style={[keyStyle, styles.filledKey]}>
        <Text variant="total">{text}</Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keys, isCompact && styles.compactGap]}>
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} style={styles.keyRow}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.keyRow}>
        {mode === 'typed' ? (
          <Touchable
            label={t('ringLive.keypad.point')}
            onPress={() => onPress({type: 'character', character: '.'})}
            style={[keyStyle, styles.filledKey]}>
            <Text variant="total">.</Text>
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey(0)}
        <Touchable
          label={t('ringLive.keypad.backspace')}
          onPress={() => onPress({type: 'backspace'})}
          style={keyStyle}>
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </View>
    </View>
  );
});
