import {NavigationContext} from '@react-navigation/native';
import {use, useEffect, useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import {t} from 'i18n';
import {spacing} from 'theme';
import {RegisterSheetContext} from './SheetHost';
import {styles} from './styles';

const ENTER_DISTANCE = 48;
const ENTER_DURATION_MS = 140;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  /** Names the dialog, and is shown unless `isTitleHidden`. */
  title: string;
  subtitle?: string;
  isTitleHidden?: boolean;
  onClose: () => void;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** False when `children` scroll themselves. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function SheetPanel({
  title,
  subtitle,
  isTitleHidden,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_DISTANCE);
  useEffect(() => offset.set(withTiming(0, {duration: ENTER_DURATION_MS})), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
  const dragGesture = usePanGesture({
    onUpdate: ({translationY}) => offset.set(Math.max(translationY, 0)),
    onDeactivate: ({translationY}) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, {paddingTop: insets.top + spacing.sm}]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, {paddingBottom: insets.bottom + spacing.md}, offsetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {subtitle !== undefined && (
              <Text color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            style={styles.body}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet, open while it is mounted. Its content renders in a portal, one commit after its
 * parent: keep the state of a text field in a component inside the sheet, or the cursor jumps.
 */
export function Sheet(props: SheetProps): ReactElement {
  const {onClose} = props;
  const navigation = use(NavigationContext);
  const registerSheet = use(RegisterSheetContext);
  const showToast = useToast();
  // A layout effect, so that the double-tap guard is in place in the frame that shows the sheet.
  useLayoutEffect(registerSheet, [registerSheet]);
  // An earlier toast would cover the sheet's controls.
  useEffect(() => showToast(null), [showToast]);
  // A sheet would otherwise stay above the next screen.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetPanel {...props} />
      </NavigationContext>
    </Portal>
  );
}
