import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import type {TextVariant} from 'theme';
import {isValidText, type KeypadState} from './keypadState';
import {styles} from './styles';

interface JudgeFieldsProps {
  state: KeypadState;
  onSelect: (index: number) => void;
}

/** The largest variant in which "10.0" fits a field. */
function getScoreVariant(widthPerField: number): TextVariant {
  if (widthPerField >= 115) {
    return 'score';
  }
  return widthPerField >= 72 ? 'total' : 'title';
}

export function JudgeFields({
  state: {texts, activeIndex},
  onSelect,
}: JudgeFieldsProps): ReactElement {
  const variant = getScoreVariant(useWindowDimensions().width / texts.length);
  return (
    <Row gap={texts.length > 3 ? 'xs' : 'sm'}>
      {texts.map((text, index) => {
        const isActive = index === activeIndex;
        const isInvalid = text !== '' && !isValidText(text);
        const number = index + 1;
        return (
          <Touchable
            key={index}
            label={t('ringLive.keypad.judgeValue', {
              number,
              value: text || t('ringLive.keypad.empty'),
            })}
            aria-selected={isActive}
            onPress={() => onSelect(index)}
            style={[
              styles.field,
              isActive && styles.activeField,
              isInvalid && styles.invalidField,
            ]}>
            <Text
              variant={variant === 'title' ? 'label' : 'caption'}
              color={isActive ? 'text' : 'textSecondary'}
              maxScale={1}
              numberOfLines={1}>
              {t('ringLive.keypad.judge', {number})}
            </Text>
            <Text
              variant={variant}
              color={isInvalid ? 'accentText' : text ? 'text' : 'textSecondary'}
              maxScale={1}>
              {text || '–'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
