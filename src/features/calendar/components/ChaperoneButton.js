import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '../../../components';
import { sizes } from '../../../theme';
import { ChaperoneSheet } from '../../tournaments/components/ChaperoneSheet';

const MAX_WIDTH = 120;

/** Names the adult who goes along, or asks for one. */
export function ChaperoneButton({ tournament }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, chaperoneName } = tournament;
  return (
    <>
      <Touchable
        aria-label={
          chaperoneName ? `Going with ${chaperoneName} to ${name}` : `Who’s going to ${name}?`
        }
        style={styles.target}
        onPress={() => setIsSheetOpen(true)}
      >
        <Badge
          label={chaperoneName || 'Who’s going?'}
          icon={chaperoneName ? 'account-outline' : null}
          tone={chaperoneName ? 'neutral' : 'warning'}
        />
      </Touchable>
      {isSheetOpen ? (
        <ChaperoneSheet tournaments={[tournament]} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: MAX_WIDTH },
});
