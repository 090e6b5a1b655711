import { useState } from 'react';
import { ActionSheet, Pill, showToast } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { useDayFormat } from '../../tournaments/hooks/useDayFormat';
import { formatMatchStart } from '../../tournaments/scheduleText';
import { buildDelayPatch } from '../matchTimes';

/** @param {{match: import('../../../api/types').Match, onPickTime: () => void}} props A timed match. */
export function DelayPill({ match, onPickTime }) {
  const saveWrites = useSaveWrites();
  const dayFormat = useDayFormat();
  const [isOpen, setIsOpen] = useState(false);

  async function saveStart(patch) {
    const undoPatch = Object.fromEntries(Object.keys(patch).map((name) => [name, match[name]]));
    const undo = () => saveWrites([buildUpdate('matches', match.id, undoPatch)]);
    if (await saveWrites([buildUpdate('matches', match.id, patch)])) {
      showToast('Match delayed', { action: { label: 'Undo', onPress: undo } });
    }
  }

  const delayActions = [
    { label: '30 minutes', icon: 'clock-plus-outline', patch: buildDelayPatch(match, 30) },
    { label: '60 minutes', icon: 'clock-plus-outline', patch: buildDelayPatch(match, 60) },
    { label: 'To be announced', icon: 'timer-sand', patch: { time: null } },
  ].map(({ patch, ...action }) => ({
    ...action,
    description: patch.time
      ? formatMatchStart({ ...match, ...patch }, dayFormat)
      : 'No new time yet',
    onPress: () => saveStart(patch),
  }));
  const pickAction = { label: 'Another time', icon: 'clock-edit-outline', onPress: onPickTime };

  return (
    <>
      <Pill icon="weather-rainy" label="Delay" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Delay the match"
        isOpen={isOpen}
        actions={[...delayActions, pickAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
