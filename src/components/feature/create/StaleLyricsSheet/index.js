import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import SheetMessage from '../../../common/SheetMessage';

export default function StaleLyricsSheet({
  isEdited,
  onRewrite,
  onKeep,
  ...sheetProps
}) {
  return (
    <Sheet title="Update the lyrics?" {...sheetProps}>
      <SheetMessage>
        Your lyrics were written before you changed the story, so they don't
        include your changes.
        {isEdited && ' New lyrics will replace the lines you edited.'}
      </SheetMessage>
      <Button title="Write new lyrics" onPress={onRewrite} />
      <Button
        title="Create with these lyrics"
        variant="secondary"
        onPress={onKeep}
      />
    </Sheet>
  );
}
