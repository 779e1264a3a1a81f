import {createContext, useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useBlockRepeatedTap} from 'components/DoubleTapGuard';
import {styles} from './styles';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);

/** Draws sheets above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const blockRepeatedTap = useBlockRepeatedTap();
  const registerSheet = useCallback(() => {
    blockRepeatedTap();
    setOpenCount(count => count + 1);
    return () => {
      blockRepeatedTap();
      setOpenCount(count => count - 1);
    };
  }, [blockRepeatedTap]);
  return (
    <RegisterSheetContext value={registerSheet}>
      <Portal.Host>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </Portal.Host>
    </RegisterSheetContext>
  );
}
