import { useSelector, useStore } from 'react-redux';
import { Pill, PillRow } from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { selectChecklistItems, selectChecklistTemplates } from '../selectors';
import { buildAbroadWrites, buildDrivingWrites, isAbroad, isDriving } from '../tripRules';

const TRIP_OPTIONS = [
  {
    label: 'We’re driving',
    icon: 'car-outline',
    isOn: isDriving,
    buildWrites: buildDrivingWrites,
    onMessage: 'Flight and rental car removed',
    offMessage: 'Flight and rental car added',
  },
  {
    label: 'Abroad',
    icon: 'passport',
    isOn: isAbroad,
    buildWrites: buildAbroadWrites,
    onMessage: 'Passport and other items for abroad added',
    offMessage: 'Items for abroad removed',
  },
];

const selectChecklist = (state, tournamentId) => ({
  tournamentId,
  items: selectChecklistItems(state, tournamentId),
  templates: selectChecklistTemplates(state),
});

function TripPill({ option, tournamentId }) {
  const store = useStore();
  const saveWrites = useSaveWrites();
  const isOn = useSelector((state) => option.isOn(selectChecklist(state, tournamentId)));
  const toggleOption = useDoubleTapGuard(() => {
    const checklist = selectChecklist(store.getState(), tournamentId);
    const toast = isOn ? option.offMessage : option.onMessage;
    saveWrites(option.buildWrites(checklist, !isOn), { toast });
  });
  return (
    <Pill
      role="checkbox"
      label={option.label}
      icon={option.icon}
      isSelected={isOn}
      onPress={toggleOption}
    />
  );
}

/** Fits the checklist to the trip. Whether an option is on follows from the items; nothing stores it. */
export function TripPills({ tournamentId }) {
  return (
    <PillRow>
      {TRIP_OPTIONS.map((option) => (
        <TripPill key={option.label} option={option} tournamentId={tournamentId} />
      ))}
    </PillRow>
  );
}
