import {useRef, useState, type ReactElement} from 'react';
import {DiscardSheet} from 'components/DiscardSheet';
import {Sheet, type SheetProps} from 'components/Sheet';

interface FormSheetProps extends Omit<SheetProps, 'children'> {
  discardTitle: string;
  /** Renders the form, which reports whether it holds unsaved text. */
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactElement;
}

/** A Sheet that asks before typed text is dismissed with it. */
export function FormSheet({
  discardTitle,
  onClose,
  children,
  ...props
}: FormSheetProps): ReactElement {
  const isDirty = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet {...props} onClose={() => (isDirty.current ? setIsConfirming(true) : onClose())}>
        {children(value => (isDirty.current = value))}
      </Sheet>
      {isConfirming && (
        <DiscardSheet
          title={discardTitle}
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
