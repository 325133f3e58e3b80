import Icon from './Icon';

export default function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      tone={isSelected ? 'accent' : 'subdued'}
      size={26}
    />
  );
}
