import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useDialog } from '../Dialog/useDialog';
import { Overlay } from '../Overlay/Overlay';
import type { SheetProps } from './props';
import { SheetFrame } from './SheetFrame';

/** A bottom sheet. Its children mount anew each time that it opens. */
export function Sheet(props: SheetProps) {
  const { visible, dirty, onClose } = props;
  const dialog = useDialog();
  // What it last showed stays on it while it slides away.
  const [shown, setShown] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ visible: false, serial: 0 });
  if (visible && shown !== props) {
    setShown(props);
  }
  if (visible !== opening.visible) {
    setOpening({ visible, serial: opening.serial + Number(visible) });
  }

  // A notification or a link can bring another screen up under the sheet.
  const screen = useContext(NavigationContext);
  useEffect(() => (visible ? screen?.addListener('blur', dismiss) : undefined));

  async function dismiss() {
    if (!dirty || (await dialog.confirmDiscard())) {
      onClose();
    }
  }

  return (
    shown && (
      <Overlay key={opening.serial} active={visible} onDismiss={dismiss}>
        <SheetFrame
          {...shown}
          visible={visible}
          onClose={dismiss}
          onGone={() => setShown(null)}
        />
      </Overlay>
    )
  );
}
