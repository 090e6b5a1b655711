import { View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import {
  Button,
  ChoiceField,
  FormScreen,
  IconButton,
  SectionHeader,
  Text,
  TextField,
} from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useFamilyToday } from '../../../hooks/useFamilyToday';
import { selectPlayers, setActivePlayerId } from '../../../store';
import { FormerFamilyNotice } from '../../family/components/FormerFamilyNotice';
import { JoinFamilyButton } from '../../family/components/JoinFamilyButton';
import { ReceivedInvites } from '../../family/components/ReceivedInvites';
import { selectBalanceChangeNote } from '../../sharedCosts/selectors';
import { AllergyField } from '../components/AllergyField';
import { BirthDateField } from '../components/BirthDateField';
import { ColorField } from '../components/ColorField';
import {
  buildPlayerSchema,
  chooseColorIndex,
  describePlayerError,
  HAND_OPTIONS,
  PLAY_STYLE_OPTIONS,
  toPlayerFields,
  toPlayerPatch,
  toPlayerValues,
} from '../playerForm';

export function PlayerFormScreen({ navigation, route }) {
  const {
    playerId,
    rejectedWriteKey,
    isFirstPlayer = false,
    initialName,
    shouldGoBack = false,
  } = route.params ?? {};
  const dispatch = useDispatch();
  const store = useStore();
  const players = useSelector(selectPlayers);
  const today = useFamilyToday();

  function handleSaved({ id, isNew }) {
    // The navigator replaces this screen with the tabs once the first player exists.
    if (isFirstPlayer) {
      return;
    }
    if (isNew && !shouldGoBack) {
      dispatch(setActivePlayerId(id));
      navigation.popTo('Tabs', { screen: 'Tournaments' });
    } else {
      navigation.goBack();
    }
  }

  const { form, record, isNew, save, deleteRecord } = useRecordForm({
    collection: 'players',
    recordId: playerId,
    rejectedWriteKey,
    schema: buildPlayerSchema(today),
    toValues: (player) =>
      toPlayerValues(player ?? { name: initialName }, chooseColorIndex(players)),
    toFields: toPlayerFields,
    toPatch: toPlayerPatch,
    buildCreateFields: () => ({
      nonFoodAllergies: [],
      graduationYear: null,
      createdAt: new Date().toISOString(),
    }),
    describeFieldError: describePlayerError,
    onSaved: handleSaved,
  });

  const openSettings = () => navigation.navigate('Settings');
  const handleDelete = () =>
    deleteRecord({
      title: `Delete ${record.name}?`,
      message: [
        'Their tournaments, travel, expenses and all their other records are deleted for the whole family.',
        selectBalanceChangeNote(store.getState(), record.id),
        'This can’t be undone.',
      ]
        .filter(Boolean)
        .join(' '),
      toast: `${record.name} deleted`,
    });

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New player' : 'Edit player'}
      leading={isFirstPlayer ? 'none' : 'close'}
      right={
        isFirstPlayer ? (
          <IconButton icon="cog-outline" label="Settings" onPress={openSettings} />
        ) : null
      }
      saveLabel="Save player"
      onSave={save}
    >
      {isFirstPlayer ? (
        <>
          <FormerFamilyNotice />
          <ReceivedInvites />
          <View>
            <Text role="heading" variant="title">
              Who’s playing?
            </Text>
            <Text color="textMuted">
              A name and a date of birth are all it takes. You can add siblings later.
            </Text>
          </View>
        </>
      ) : null}
      <TextField
        name="name"
        label="Name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Player.name}
      />
      <BirthDateField today={today} />
      {isFirstPlayer ? <JoinFamilyButton /> : null}
      {isNew ? <SectionHeader title="Optional, now or later" /> : null}
      <AllergyField />
      <ChoiceField name="playStyle" label="Playing style" options={PLAY_STYLE_OPTIONS} />
      <ChoiceField name="hand" label="Dominant hand" options={HAND_OPTIONS} />
      <ColorField />
      {record && !isNew ? (
        <Button
          label="Delete player"
          variant="danger"
          icon="trash-can-outline"
          onPress={handleDelete}
        />
      ) : null}
    </FormScreen>
  );
}
