import { Overlay } from '../Overlay/Overlay';
import { DialogCard, type DialogCardProps } from './DialogCard';

interface DialogProps extends DialogCardProps {
  /** The back button, or Escape. */
  onDismiss(): void;
}

/** A card in the middle of the screen, while mounted. For a plain question, see `useDialog`. */
export function Dialog({ onDismiss, ...card }: DialogProps) {
  return (
    <Overlay active onDismiss={onDismiss}>
      <DialogCard {...card} />
    </Overlay>
  );
}
