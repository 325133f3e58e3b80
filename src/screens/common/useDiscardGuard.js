import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import ConfirmationSheet from '../../components/ConfirmationSheet';

/** Asks before an edited form closes. Render `discardSheet`, and call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmationSheet
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
