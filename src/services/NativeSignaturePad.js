import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

import { colors } from '../styles/tokens';

const WEB_STYLE = `
  html, body { width: 100%; height: 100%; background: ${colors.paper} }
  .m-signature-pad { margin: 0; border: 0; box-shadow: none; background: ${colors.paper} }
  .m-signature-pad--body { border: 0 }
  .m-signature-pad--footer { display: none }`;

/** Calls `onChange({ strokes, pngBase64 })` after each stroke. A stroke is an array of `{ x, y }`. */
export default function NativeSignaturePad({ onChange }) {
  const padRef = useRef(null);
  const strokesRef = useRef([]);

  // The pad answers each request through a callback, so the strokes are read first and then the image.
  function receiveStrokes(pointGroupsJson) {
    strokesRef.current = JSON.parse(pointGroupsJson).map((group) => group.points);
    padRef.current.readSignature();
  }

  return (
    <SignatureCanvas
      ref={padRef}
      penColor={colors.surface}
      webStyle={WEB_STYLE}
      onEnd={() => padRef.current.getData()}
      onGetData={receiveStrokes}
      onOK={(dataUrl) => onChange({ strokes: strokesRef.current, pngBase64: dataUrl.split(',')[1] })}
    />
  );
}
