import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import IconButton from '../../components/IconButton';
import ProgressSteps from '../../components/ProgressSteps';
import OperationSheet from '../common/OperationSheet';
import Screen from '../common/Screen';

const STEP_LABELS = ['Plan', 'Contract', 'Sign', 'Pay', 'Receipt'];

/** The frame of one purchase step. With `unpaidCardId`, it offers to cancel the purchase. */
export default function PurchaseStep({ stepLabel, unpaidCardId, children, ...screenProps }) {
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Screen
      subheader={<ProgressSteps labels={STEP_LABELS} currentIndex={STEP_LABELS.indexOf(stepLabel)} />}
      trailing={
        unpaidCardId && (
          <IconButton
            icon="trash-outline"
            label="Cancel purchase"
            variant="plain"
            tone="subdued"
            onPress={() => setIsCancelling(true)}
          />
        )
      }
      {...screenProps}
    >
      {children}
      {isCancelling && (
        <OperationSheet
          title="Cancel this purchase?"
          message="Nothing has been charged. The agreement will be deleted, and your hours stay as they are."
          confirmLabel="Yes, cancel it"
          dismissLabel="Keep going"
          isDestructive
          functionName="abandonJetCard"
          input={{ cardId: unpaidCardId }}
          onSuccess={navigation.goBack}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}
