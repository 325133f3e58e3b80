import SignInLayout from './SignInLayout';
import Notice from '../../components/Notice';

export default function MissingSettingsPage({ variableNames }) {
  return (
    <SignInLayout title="Not set up yet" description="Set these variables, then build the console again.">
      <Notice tone="danger">{variableNames.join('\n')}</Notice>
    </SignInLayout>
  );
}
