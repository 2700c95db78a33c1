import formatEventDate from '../../../../utils/formatEventDate';
import joinDetails from '../../../../utils/joinDetails';
import Notice from '../../../common/Notice';
import Text from '../../../common/Text';
import SummaryCard from '../SummaryCard';

const MAX_LINES_PER_TEXT = 4;

function formatDetails({recipientName, relationship, eventDate}, occasion) {
  return joinDetails(
    occasion.label,
    recipientName,
    relationship,
    eventDate && formatEventDate(eventDate),
  );
}

/** `request` is the draft's song request, and `refusal` is a message about one of its story fields. */
export default function StorySummary({request, occasion, refusal, onEdit}) {
  const texts = [request.ownLyrics, ...request.stories].filter(Boolean);
  return (
    <SummaryCard title="Story" onEdit={onEdit}>
      <Text variant="bodySmall">{formatDetails(request, occasion)}</Text>
      {refusal && (
        <Notice
          tone="error"
          message={refusal}
          action={{title: 'Fix', onPress: onEdit}}
        />
      )}
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={MAX_LINES_PER_TEXT}>
          {text.replace(/\s*\n\s*/g, ' / ')}
        </Text>
      ))}
      {texts.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          No memories yet. Even one makes the song far more personal.
        </Text>
      )}
    </SummaryCard>
  );
}
