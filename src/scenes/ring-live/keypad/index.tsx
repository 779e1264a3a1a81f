import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import type {RingState} from '@domain';
import {Button} from 'components/Button';
import {FittedText} from 'components/FittedText';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import {t} from 'i18n';
import {formatScore} from 'i18n/format';
import {JudgeFields} from './JudgeFields';
import type {KeypadState} from './keypadState';
import {Keys} from './Keys';
import {ModeControl} from './ModeControl';
import {styles} from './styles';
import {useKeypadViewModel} from './useKeypadViewModel';

const COMPACT_WINDOW_HEIGHT = 700;
/** In a compact window, a longer name is set smaller, so that its lines leave room for the keys. */
const MAX_COMPACT_TITLE_LENGTH = 16;

interface KeypadProps {
  ringState: RingState;
  name: string;
  subtitle: string;
  /** Replaces `subtitle`, in a highlight colour. */
  hint?: string;
  initialState: KeypadState;
  /** Shown above the name. */
  notice?: ReactNode;
  onChange?: (state: KeypadState) => void;
  onSave: (scores: number[]) => void;
  onSaveAndNext?: (scores: number[]) => void;
}

/** The content of a Sheet that does not scroll. What varies in height is above the keys, so they never move. */
export function Keypad({
  ringState,
  name,
  subtitle,
  hint,
  initialState,
  notice,
  onChange,
  onSave,
  onSaveAndNext,
}: KeypadProps): ReactElement {
  const {state, mode, scores, runningTotal, pressKey, changeMode} = useKeypadViewModel(
    ringState,
    initialState,
    onChange,
  );
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isNameSmall = isCompact && name.length > MAX_COMPACT_TITLE_LENGTH;
  return (
    <>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={[styles.content, isCompact && styles.compactGap]}
        alwaysBounceVertical={false}>
        {notice}
        <Row>
          <View style={styles.titles}>
            <FittedText
              role="heading"
              text={name}
              variant={isNameSmall ? 'bodyStrong' : 'title'}
              maxScale={isNameSmall ? 1 : 1.15}
            />
            {state.error ? (
              <FieldError message={t(`ringLive.keypad.errors.${state.error}`)} />
            ) : (
              <Text
                variant={hint ? 'captionStrong' : 'caption'}
                color={hint ? 'gold' : 'textSecondary'}
                numberOfLines={1}
                maxScale={1.15}>
                {hint ?? subtitle}
              </Text>
            )}
          </View>
          <View accessible aria-live="polite">
            <Text variant="total" align="right" maxScale={1}>
              {formatScore(runningTotal)}
            </Text>
            <Text variant="caption" color="textSecondary" align="right" maxScale={1}>
              {t(scores ? 'ringLive.keypad.total' : 'ringLive.keypad.soFar')}
            </Text>
          </View>
        </Row>
        <JudgeFields state={state} onSelect={index => pressKey({type: 'select', index})} />
        <ModeControl mode={mode} onChange={changeMode} />
        <Keys mode={mode} isCompact={isCompact} onPress={pressKey} />
      </ScrollView>
      <Row gap="sm" align="stretch">
        <Button
          isFlexible
          label={t('common.save')}
          isDisabled={!scores}
          onPress={() => scores && onSave(scores)}
        />
        {onSaveAndNext && (
          <Button
            isFlexible
            variant="inverse"
            label={t('ringLive.keypad.saveAndNext')}
            isDisabled={!scores}
            onPress={() => scores && onSaveAndNext(scores)}
          />
        )}
      </Row>
    </>
  );
}
