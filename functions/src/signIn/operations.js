import { emailOnlySchema, loginCodeSchema } from '@aurelane/domain/signIn';

import { issueLoginCode } from './issueLoginCode.js';
import { verifyLoginCode } from './verifyLoginCode.js';

export const SIGN_IN_OPERATIONS = {
  issueLoginCode: { isPublic: true, schema: emailOnlySchema, handler: issueLoginCode },
  verifyLoginCode: { isPublic: true, schema: loginCodeSchema, handler: verifyLoginCode },
};
