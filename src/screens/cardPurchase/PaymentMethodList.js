import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SelectionMark from '../../components/SelectionMark';
import QueryFallback from '../common/QueryFallback';

export default function PaymentMethodList({ result, selectedId, onSelect }) {
  if (result.status !== 'ready') {
    return <QueryFallback result={result} shape="row" />;
  }
  return (
    <RowGroup role="radiogroup" aria-label="Payment method">
      {result.records.map((method) => (
        <ListRow
          key={method.id}
          role="radio"
          aria-checked={method.id === selectedId}
          icon={method.type === 'bankTransfer' ? 'business-outline' : 'card-outline'}
          title={method.label}
          trailing={<SelectionMark isSelected={method.id === selectedId} />}
          onPress={() => onSelect(method)}
        />
      ))}
    </RowGroup>
  );
}
