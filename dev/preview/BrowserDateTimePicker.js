import { getLocalDate, getTimeOfDay } from '@aurelane/domain/localTime';

import { colors, radii, spacing } from '../../src/styles/tokens';

const INPUT_STYLE = {
  padding: spacing.sm,
  border: 0,
  borderRadius: radii.tile,
  background: colors.surfaceControl,
  color: colors.text,
  font: '600 16px "Segoe UI", sans-serif',
};

export default function BrowserDateTimePicker({ mode, label, localTime, onChange }) {
  const parts = { date: getLocalDate(localTime), time: getTimeOfDay(localTime) };

  function changePart({ target }) {
    const { date, time } = { ...parts, [mode]: target.value || parts[mode] };
    onChange(`${date}T${time}`);
  }

  return <input type={mode} aria-label={label} defaultValue={parts[mode]} onChange={changePart} style={INPUT_STYLE} />;
}
