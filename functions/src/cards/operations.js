import { cardPlanSchema } from '@aurelane/domain/cardPlan';
import { emptyInputSchema } from '@aurelane/domain/fieldSchemas';
import {
  cardAdjustmentSchema,
  cardPaymentSchema,
  cardReferenceSchema,
  cardSignatureSchema,
  newCardSchema,
  paymentResultSchema,
} from '@aurelane/domain/jetCard';
import { MEMBER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { abandonJetCard } from './abandonJetCard.js';
import { adjustCardHours } from './adjustCardHours.js';
import { createJetCard } from './createJetCard.js';
import { listPaymentMethods, payForCard } from './payForCard.js';
import { saveCardPlan } from './saveCardPlan.js';
import { recordPayment } from './settlePayment.js';
import { signCardContract } from './signCardContract.js';

export const CARD_OPERATIONS = {
  createJetCard: { roles: MEMBER_ROLES, schema: newCardSchema, handler: createJetCard },
  signCardContract: { roles: MEMBER_ROLES, schema: cardSignatureSchema, handler: signCardContract },
  abandonJetCard: { roles: MEMBER_ROLES, schema: cardReferenceSchema, handler: abandonJetCard },
  listPaymentMethods: { roles: MEMBER_ROLES, schema: emptyInputSchema, handler: listPaymentMethods },
  payForCard: { roles: MEMBER_ROLES, schema: cardPaymentSchema, handler: payForCard },
  recordPayment: { roles: STAFF_ROLES, schema: paymentResultSchema, handler: recordPayment },
  adjustCardHours: { roles: STAFF_ROLES, schema: cardAdjustmentSchema, handler: adjustCardHours },
  saveCardPlan: { roles: STAFF_ROLES, schema: cardPlanSchema, handler: saveCardPlan },
};
