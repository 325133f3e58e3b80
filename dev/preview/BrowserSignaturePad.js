import { useEffect, useRef } from 'react';

export default function BrowserSignaturePad({ onChange }) {
  const canvasRef = useRef(null);
  const strokesRef = useRef([]);

  useEffect(() => {
    const canvas = canvasRef.current;
    Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
    Object.assign(canvas.getContext('2d'), { lineWidth: 2.5, lineJoin: 'round', lineCap: 'round' });
  }, []);

  function startStroke() {
    strokesRef.current.push([]);
    canvasRef.current.getContext('2d').beginPath();
  }

  function extendStroke({ buttons, nativeEvent: { offsetX: x, offsetY: y } }) {
    if (buttons > 0) {
      strokesRef.current.at(-1)?.push({ x, y });
      const context = canvasRef.current.getContext('2d');
      context.lineTo(x, y);
      context.stroke();
    }
  }

  const endStroke = () =>
    onChange({ strokes: strokesRef.current, pngBase64: canvasRef.current.toDataURL().split(',')[1] });

  return (
    <canvas
      ref={canvasRef}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
    />
  );
}
