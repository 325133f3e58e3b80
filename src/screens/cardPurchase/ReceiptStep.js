import { buildDocumentId } from '@aurelane/domain/document';
import { summarizeCard } from '@aurelane/domain/jetCard';
import { formatAmount } from '@aurelane/domain/money';
import { useNavigation } from '@react-navigation/native';

import PurchaseStep from './PurchaseStep';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { useProfile } from '../../context/queryHooks';
import CardFace from '../jetCard/CardFace';

export default function ReceiptStep({ card }) {
  const navigation = useNavigation();
  const { name } = useProfile();
  const openDocument = (type) => navigation.navigate('DocumentViewer', { documentId: buildDocumentId(type, card.id) });

  return (
    <PurchaseStep stepLabel="Receipt" title="Thank you" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <CardFace card={card} summary={summarizeCard(card, card.activatedAt)} holderName={name} />
      <Notice
        tone="success"
        title="Your card is active"
        message={`We received ${formatAmount(card.price.totalCents, card.price.currency)}.`}
      />
      <RowGroup>
        <ListRow
          icon="receipt-outline"
          title="Receipt"
          subtitle="Also in Documents"
          onPress={() => openDocument('receipt')}
        />
        <ListRow
          icon="create-outline"
          title={card.terms.title}
          subtitle="With your signature"
          onPress={() => openDocument('contract')}
        />
      </RowGroup>
    </PurchaseStep>
  );
}
