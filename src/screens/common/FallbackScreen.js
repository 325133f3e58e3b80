import QueryFallback from './QueryFallback';
import Screen from './Screen';

/** Stands in for a screen whose query `result` has nothing to show yet. */
export default function FallbackScreen({ title, result, shape }) {
  return (
    <Screen title={title}>
      <QueryFallback result={result} shape={shape} />
    </Screen>
  );
}
