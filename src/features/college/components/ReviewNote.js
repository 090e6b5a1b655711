import { Text } from '../../../components';
import { formatFullDate } from '../../../utils/dates';
import { REVIEW_DATE } from '../stepCatalog';

export function ReviewNote() {
  return (
    <Text variant="secondary">
      {`Reviewed ${formatFullDate(REVIEW_DATE)}. Rules change, so check the official page before you decide.`}
    </Text>
  );
}
