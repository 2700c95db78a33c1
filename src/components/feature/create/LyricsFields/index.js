import {useController} from 'react-hook-form';
import SegmentedControl from '../../../common/SegmentedControl';
import Text from '../../../common/Text';
import StoryField from '../StoryField';
import styles from './style';

const LYRICS_MODES = [
  {id: 'generated', label: 'Write for me'},
  {id: 'own', label: 'My lyrics'},
];

function PromptFields({prompts, limits}) {
  return (
    <>
      {prompts.map(({label, example}, index) => (
        <StoryField
          key={label}
          multiline
          name={`stories.${index}`}
          label={label}
          placeholder={`e.g. ${example}`}
          maxCharacters={limits.maxStoryLength}
          inputStyle={styles.storyInput}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        Answer as many as you like. Short, whole sentences with real details
        make the best lines.
      </Text>
    </>
  );
}

function OwnLyricsField({limits}) {
  return (
    <>
      <StoryField
        multiline
        name="ownLyrics"
        label="Your lyrics"
        placeholder="Type or paste your lyrics, with each sung line on its own line."
        maxCharacters={limits.maxLyricsLength}
        inputStyle={styles.lyricsInput}
      />
      <Text variant="caption" color="textSecondary">
        We sing your words as you wrote them, in English. Mark the parts with
        [Verse] and [Chorus] if you like.
      </Text>
    </>
  );
}

/** The lyrics mode, and the prompts or the lyrics box that it selects. */
export default function LyricsFields({occasion, limits}) {
  const {value, onChange} = useController({name: 'lyricsMode'}).field;
  return (
    <>
      <SegmentedControl
        label="Lyrics"
        options={LYRICS_MODES}
        value={value}
        onChange={onChange}
      />
      {value === 'own' ? (
        <OwnLyricsField limits={limits} />
      ) : (
        <PromptFields prompts={occasion.prompts} limits={limits} />
      )}
    </>
  );
}
