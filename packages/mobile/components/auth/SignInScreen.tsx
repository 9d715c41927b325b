import { useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
