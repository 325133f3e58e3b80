import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useToastAction } from '../common/useAction';

export default function TransferInstructions({ instructions }) {
  const { clipboard } = useServices();
  const showToast = useToast();
  const copyRow = useToastAction(async ({ label, value }) => {
    await clipboard.copyText(value);
    showToast(`${label} copied.`);
  });

  return (
    <>
      <Notice
        icon="hourglass-outline"
        title="Waiting for your transfer"
        message="Include the reference below. Your card becomes active when the money arrives."
      />
      <RowGroup>
        {instructions.map((row) => (
          <ListRow
            key={row.label}
            aria-label={`Copy ${row.label}, ${row.value}`}
            title={row.value}
            subtitle={row.label}
            trailing={<Icon name="copy-outline" />}
            onPress={() => copyRow.runAction(row)}
          />
        ))}
      </RowGroup>
    </>
  );
}
