export async function captureSignIn(phone) {
  await phone.waitForText('Forgot password?');
  await phone.captureScreen('sign-in');
  await phone.fillField('Email', 'client@example.com');
  await phone.fillField('Password', 'incorrect');
  await phone.pressButton('Sign in');
  await phone.waitForText('don’t match');
  await phone.captureScreen('sign-in-error');

  await phone.pressButton('Forgot password?');
  await phone.captureScreen('sign-in-reset');
  await phone.pressButton('Send reset link');
  await phone.waitForText('Check your email');
  await phone.captureScreen('sign-in-reset-sent');
  await phone.pressButton('Back to sign in');

  await phone.pressButton('Email me a code');
  await phone.pressButton('Send code');
  await phone.fillField('Six-digit code', '482');
  await phone.captureScreen('sign-in-code');
}
