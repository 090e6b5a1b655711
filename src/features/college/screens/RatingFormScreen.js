import { useDispatch, useSelector } from 'react-redux';
import { DateField, FormScreen } from '../../../components';
import { useFormPlayerId } from '../../../forms/useFormPlayerId';
import { useRecordForm } from '../../../forms/useRecordForm';
import { selectCollection } from '../../../store';
import { useToday } from '../../../utils/clock';
import { DeleteButton } from '../components/DeleteButton';
import { RatingFields } from '../components/RatingFields';
import {
  buildRatingSchema,
  describeRatingError,
  toRatingFields,
  toRatingValues,
} from '../ratingForm';
import { selectRatingHistory, setRatingSystem } from '../selectors';

export function RatingFormScreen({ navigation, route }) {
  const { ratingId, rejectedWriteKey } = route.params ?? {};
  const dispatch = useDispatch();
  const today = useToday();
  const playerId = useFormPlayerId(rejectedWriteKey);
  const { system } = useSelector(selectRatingHistory);
  const ratingsById = useSelector((state) => selectCollection(state, 'ratings'));
  const otherRatings = Object.values(ratingsById).filter(
    (rating) => rating.playerId === playerId && rating.id !== ratingId,
  );

  function handleSaved({ fields }) {
    dispatch(setRatingSystem(fields.system));
    navigation.goBack();
  }

  const { form, isNew, save, deleteRecord } = useRecordForm({
    collection: 'ratings',
    recordId: ratingId,
    rejectedWriteKey,
    schema: buildRatingSchema(otherRatings),
    toValues: (rating) => toRatingValues(rating ?? { system, recordedOn: today }),
    toFields: toRatingFields,
    buildCreateFields: () => ({ playerId }),
    describeFieldError: describeRatingError,
    onSaved: handleSaved,
  });

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New rating' : 'Edit rating'}
      saveLabel="Save rating"
      onSave={save}
    >
      <RatingFields form={form} />
      <DateField name="recordedOn" label="Date" maximumDate={today} />
      {isNew ? null : <DeleteButton noun="rating" deleteRecord={deleteRecord} />}
    </FormScreen>
  );
}
