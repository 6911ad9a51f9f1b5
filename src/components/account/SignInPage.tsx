import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage() {
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onChangeAddress={() => setProgress({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={(address) => setProgress({ email: address, sent: true })} />
  );
}
