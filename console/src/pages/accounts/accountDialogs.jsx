import { accountUpdateSchema, newAccountSchema, userReferenceSchema } from '@aurelane/domain/account';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';

import AccessFields, { allowBlankConcierge, getConciergeValues } from './AccessFields';
import Notice from '../../components/Notice';
import { TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useNewId } from '../../hooks/useNewId';
import { pickChangedValues } from '../../utils/formValues';

const ACCESS_DIALOG_PROPS = {
  disabled: {
    title: 'Disable this account?',
    description: 'They are signed out at once and can’t sign in. Their data stays.',
    submitLabel: 'Disable account',
    successText: 'Account disabled.',
    isDestructive: true,
  },
  active: {
    title: 'Enable this account?',
    description: 'They will be able to sign in again.',
    submitLabel: 'Enable account',
    successText: 'Account enabled.',
  },
};

export function CreateAccountDialog() {
  const navigate = useNavigate();
  const userId = useNewId();
  return (
    <FormDialog
      title="New account"
      description="They get an email with a link to choose their password."
      operation="createAccount"
      schema={allowBlankConcierge(newAccountSchema)}
      defaultValues={{ userId, name: '', email: '', roles: ['client'], concierge: getConciergeValues(null) }}
      submitLabel="Create account"
      successText="Account created."
      onSuccess={() => navigate(`/accounts/${userId}`)}
    >
      <TextField name="name" label="Full name" data-autofocus />
      <TextField name="email" label="Email" type="email" />
      <AccessFields />
    </FormDialog>
  );
}

export function EditAccountDialog({ account: { id: userId, roles, concierge } }) {
  const [initialValues] = useState({ roles, concierge: getConciergeValues(concierge) });
  const pickChanges = (values) => ({ userId, ...pickChangedValues(values, initialValues) });
  return (
    <FormDialog
      title="Roles and concierge"
      description="Changes reach their app at once."
      operation="updateAccount"
      schema={z.preprocess(pickChanges, accountUpdateSchema)}
      defaultValues={initialValues}
      submitLabel="Save changes"
      successText="Account updated."
    >
      <AccessFields />
    </FormDialog>
  );
}

export function AccountAccessDialog({ account }) {
  const [status] = useState(account.status === 'active' ? 'disabled' : 'active');
  return (
    <FormDialog
      {...ACCESS_DIALOG_PROPS[status]}
      operation="updateAccount"
      schema={accountUpdateSchema}
      defaultValues={{ userId: account.id, status }}
    />
  );
}

export function DeleteAccountDialog({ account }) {
  return (
    <FormDialog
      title={`Delete ${account.name}’s account?`}
      description="Their login, passengers, ID scans, messages, requests and preferences are erased for good. Flights, payments, contracts, invoices and statements stay."
      operation="deleteAccount"
      schema={userReferenceSchema}
      defaultValues={{ userId: account.id }}
      submitLabel="Delete for good"
      successText="Account deleted."
      isDestructive
    >
      {!account.deletionRequestedAt && (
        <Notice tone="accent">This person has not asked for deletion in the app.</Notice>
      )}
    </FormDialog>
  );
}
