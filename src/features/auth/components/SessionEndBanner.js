import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, useConfirm } from '../../../components';
import { useQueueUpdate } from '../../../hooks/useSaveWrites';
import { useServices } from '../../../services/ServicesContext';
import { countKeptWrites, discardKeptWrites, selectSessionEndReason } from '../../../store';
import { formatCount } from '../../../utils/formatCount';

const END_MESSAGES = {
  expired: 'You were signed out. Sign in again to go on.',
  accountDeleted: 'Your account was deleted, and its data has been removed from this phone.',
};

/** Says why the session ended, and offers to discard the writes that it could not send. */
export function SessionEndBanner() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const updateQueue = useQueueUpdate();
  const { reportError } = useServices();
  const endMessage = END_MESSAGES[useSelector(selectSessionEndReason)];
  const [writeCount, setWriteCount] = useState(0);
  const changes = formatCount(writeCount, 'changes');

  useEffect(() => {
    dispatch(countKeptWrites()).then(setWriteCount, reportError);
  }, [dispatch, reportError]);

  async function discard() {
    const isConfirmed = await confirm({
      title: `Discard ${changes}?`,
      message: 'What hasn’t synced is only on this phone. You can’t undo this.',
      confirmLabel: 'Yes, discard',
      isDestructive: true,
    });
    if (isConfirmed && (await updateQueue(discardKeptWrites()))) {
      setWriteCount(0);
    }
  }

  if (writeCount === 0) {
    return endMessage ? <Banner message={endMessage} /> : null;
  }
  return (
    <Banner
      tone="warning"
      message={`You were signed out with ${changes} waiting. Sign in with the same address to sync.`}
      action={{ label: 'Discard', onPress: discard }}
    />
  );
}
