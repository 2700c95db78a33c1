import {
  findHint,
  listHintRows,
  removeHint,
  upsertHint,
} from '../../../../utils/draft/hints';
import Text from '../../../common/Text';
import HintRow from '../HintRow';
import NameSuggestions from '../NameSuggestions';
import SummaryCard from '../SummaryCard';
import useNamePreview from './useNamePreview';

/** Edits `hints`. `songNames` lists the names in the song, and each refusal is `{name, message}`. */
export default function PronunciationCard({
  request,
  hints,
  songNames,
  refusals,
  limits,
  onChange,
}) {
  const {playPreview, stopPreview, getPreviewState} = useNamePreview(request);
  const {recipientName} = request;
  const rows = listHintRows(hints, recipientName);

  function changeHints(newHints) {
    stopPreview();
    onChange(newHints);
  }

  return (
    <SummaryCard title="How do you say it?">
      {rows.map(({name, hint}) => (
        <HintRow
          key={name}
          name={name}
          hint={hint}
          maxCharacters={limits.maxHintLength}
          refusal={findHint(refusals, name)?.message}
          preview={getPreviewState(name)}
          onChangeHint={text =>
            changeHints(upsertHint(hints, {name, hint: text}))
          }
          onPlay={() => playPreview({name, hint})}
          onStop={stopPreview}
          onRemove={
            name === recipientName
              ? undefined
              : () => changeHints(removeHint(hints, name))
          }
        />
      ))}
      <Text variant="caption" color="textSecondary">
        If a name isn't sung right, spell it as it sounds, with the stress in
        capitals: Siobhan → shi‑VAWN.
      </Text>
      {rows.length < limits.maxHintCount && (
        <NameSuggestions
          names={songNames.filter(name => !findHint(rows, name))}
          maxCharacters={limits.maxNameLength}
          onAdd={name =>
            changeHints(
              upsertHint(hints, findHint(hints, name) ?? {name, hint: ''}),
            )
          }
        />
      )}
    </SummaryCard>
  );
}
