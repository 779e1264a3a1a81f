import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {styles} from './styles';

interface ScreenProps {
  header?: ReactNode;
  /** The main action, fixed under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll themselves. They then get no padding. */
  isScrollable?: boolean;
  hasFooterBorder?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasFooterBorder = true,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom},
      ]}>
      {/* Edge-to-edge Android no longer resizes the window for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, hasFooterBorder && styles.footerBorder]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
