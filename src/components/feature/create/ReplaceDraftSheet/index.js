import useDraftDescription from '../../../../hooks/useDraftDescription';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import SheetMessage from '../../../common/SheetMessage';
import Text from '../../../common/Text';

export default function ReplaceDraftSheet({
  onContinue,
  onReplace,
  ...sheetProps
}) {
  const description = useDraftDescription();
  return (
    <Sheet title="Replace your draft?" {...sheetProps}>
      <SheetMessage>
        Your <Text variant="bodyStrong">{description ?? 'song'}</Text> isn't
        finished. A new song will replace it.
      </SheetMessage>
      <Button title="Continue my draft" onPress={onContinue} />
      <Button
        title="Start a new song"
        variant="destructive"
        onPress={onReplace}
      />
    </Sheet>
  );
}
