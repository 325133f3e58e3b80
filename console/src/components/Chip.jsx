import { getToneColor } from '../styles/theme';

export default function Chip({ label, tone = 'subdued' }) {
  return (
    <span className="chip tinted" style={{ '--tone': getToneColor(tone) }}>
      {label}
    </span>
  );
}
