import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import SheetMessage from '../SheetMessage';

/** Asks before an action. `children` appear between the message and the buttons. */
export default function ConfirmSheet({
  message,
  errorMessage,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}) {
  return (
    <Sheet {...sheetProps}>
      <SheetMessage>{message}</SheetMessage>
      {children}
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        title={cancelTitle}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
