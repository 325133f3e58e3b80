import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PurchaseStep from './PurchaseStep';
import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import TextButton from '../../components/TextButton';
import { useProfile } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import { colors, layout, radii, spacing } from '../../styles/tokens';
import OnlineButton from '../common/OnlineButton';
import { useAction } from '../common/useAction';

// In points. The pad itself accepts a single dot.
const MIN_SIGNATURE_LENGTH = 120;

function measureStrokes(strokes) {
  const segmentLengths = strokes.flatMap((points) =>
    points.slice(1).map((point, index) => Math.hypot(point.x - points[index].x, point.y - points[index].y)),
  );
  return segmentLengths.reduce((sum, length) => sum + length, 0);
}

export default function SignatureStep({ card, onBack }) {
  const { functions, SignaturePad } = useServices();
  const { name } = useProfile();
  const [signature, setSignature] = useState(null);
  const [clearCount, setClearCount] = useState(0);
  const isLongEnough = signature !== null && measureStrokes(signature.strokes) >= MIN_SIGNATURE_LENGTH;
  const { runAction, isPending, errorMessage } = useAction(() =>
    functions.callFunction('signCardContract', {
      cardId: card.id,
      termsHash: card.termsHash,
      signaturePng: signature.pngBase64,
    }),
  );

  function clearSignature() {
    setSignature(null);
    setClearCount(clearCount + 1);
  }

  return (
    <PurchaseStep
      stepLabel="Sign"
      title="Your signature"
      onBack={onBack}
      isScrollable={false}
      footer={
        <>
          <FieldError message={errorMessage} />
          <OnlineButton
            label="Sign agreement"
            offlineMessage="Reconnect to sign."
            isDisabled={!isLongEnough}
            isPending={isPending}
            onPress={runAction}
          />
        </>
      }
    >
      <View style={styles.content}>
        <AppText
          tone="subdued"
          maxFontSizeMultiplier={1.3}
        >{`Draw your full signature to accept the ${card.terms.title}.`}</AppText>
        <View style={styles.pad}>
          <SignaturePad key={clearCount} onChange={setSignature} />
        </View>
        <View style={layout.spreadRow}>
          <AppText variant="label" numberOfLines={2} style={layout.shrink}>
            {name}
          </AppText>
          <TextButton label="Clear" onPress={clearSignature} />
        </View>
      </View>
    </PurchaseStep>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  pad: {
    flexShrink: 1,
    height: 280,
    marginTop: spacing.xxs,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
});
